import type { Place } from '@frp/core';

/** How widely known a place is. It breaks near-ties in search and decides when the map names it. */
export const FAME = { none: 0, local: 1, citywide: 2, national: 3 } as const;

/** A place with what the server knows of it beyond what clients see. */
export interface Entry extends Place {
  fame: number;
  /** Other names of this one place. */
  aliases?: string[];
  /** The name that all its branches go by, such as SM or Jollibee. */
  chain?: string;
  /** The town as it ends an address. Set on whatever gives its surroundings their town. */
  town?: string;
  /** A province or the like, which no single point on a map stands for. */
  region?: boolean;
  /** No map has confirmed the position, so an imported place of this name replaces it. */
  provisional?: boolean;
  /** A street's points in the import's point file: the first, and one past the last. */
  points?: [number, number];
}

export const toPlace = ({ name, area, kind, lat, lng, needsPin }: Entry): Place => ({
  name,
  area,
  kind,
  lat,
  lng,
  needsPin,
});

export const namesOf = (entry: Entry): string[] => [entry.name, ...(entry.aliases ?? [])];

/** Whether it is a spot that a driver can go to, as opposed to an area or a line. */
export const isSpot = ({ kind }: Pick<Entry, 'kind'>): boolean =>
  kind !== 'town' && kind !== 'district' && kind !== 'street';

/** Joins the parts of an address, smallest first, without blanks or repeats. */
export const addressOf = (...parts: (string | undefined)[]): string =>
  [...new Set(parts.flatMap((part) => (part ? part.split(', ') : [])))].join(', ');
