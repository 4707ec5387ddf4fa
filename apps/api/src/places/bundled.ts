import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { straightLineM, type LatLng, type PlaceKind } from '@frp/core';
import { GAZETTEER_FILE, LANDMARKS_DIR, readJson } from './data-files';
import { addressOf, type Entry } from './entry';
import { mergeEntries } from './merge';

/** A row of data/landmarks. */
export interface Landmark extends LatLng {
  name: string;
  kind: PlaceKind;
  district?: string;
  /** For a town, its province. */
  town: string;
  fame: number;
  aliases?: string[];
  chain?: string;
  /** What confirmed the position. Absent when nothing could. */
  checked?: string;
  /** Too large to price from one point, however sure that point is. */
  wide?: boolean;
}

export const readLandmarks = (): Landmark[] =>
  readdirSync(LANDMARKS_DIR).flatMap((file) => readJson<Landmark[]>(join(LANDMARKS_DIR, file)));

function toEntry({ district, town, checked, wide = false, ...known }: Landmark): Entry {
  const isLine = known.kind === 'street';
  const isTown = known.kind === 'town';
  return {
    ...known,
    area: addressOf(district, town),
    needsPin: isLine || isTown || wide || !checked,
    region: isTown && wide,
    provisional: isLine || (!isTown && !checked),
    town: isLine || isTown ? undefined : town,
  };
}

const AIRFIELD_M = 4_000;

function readBundled(): Entry[] {
  const listed = readLandmarks().map(toEntry);
  const terminals = listed.filter(({ kind }) => kind === 'airport');
  // Where the terminals are listed, the middle of the runway would only mislead.
  const packaged = readJson<Entry[]>(GAZETTEER_FILE).filter(
    (entry) =>
      entry.kind !== 'airport' || terminals.every((at) => straightLineM(at, entry) > AIRFIELD_M),
  );
  return mergeEntries(listed, packaged, (own, twin) => ({ ...own, town: own.town ?? twin.town }));
}

let bundled: readonly Entry[] | undefined;

/** The places that ship with the server, read once per process. */
export const bundledEntries = (): readonly Entry[] => (bundled ??= readBundled());
