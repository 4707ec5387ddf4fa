export type Tags = Record<string, string>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** The order of a sorted file, and the numbers that the format gives a member's type. */
export const TYPE_ORDER = { node: 0, way: 1, relation: 2 } as const;

/** The format keeps positions as whole numbers of this many to the degree. */
export const PER_DEGREE = 1e7;

export const compareElements = (a: OsmElement, b: OsmElement): number =>
  TYPE_ORDER[a.type] - TYPE_ORDER[b.type] || a.id - b.id;
