import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readJson } from './data-files';
import type { Entry } from './entry';

export interface ImportedPlaces {
  entries: readonly Entry[];
  /** A longitude and a latitude for each point of each street. */
  streetPoints: Float32Array;
}

const ENTRIES = 'places.json';
const STREET_POINTS = 'street-points.bin';

export async function writeImported(dir: string, places: ImportedPlaces): Promise<void> {
  await writeFile(join(dir, ENTRIES), JSON.stringify(places.entries));
  await writeFile(join(dir, STREET_POINTS), places.streetPoints);
}

export function readImported(dir: string): ImportedPlaces {
  // Copied, because Node may hand back a slice of a shared buffer.
  const { buffer } = new Uint8Array(readFileSync(join(dir, STREET_POINTS)));
  return { entries: readJson<Entry[]>(join(dir, ENTRIES)), streetPoints: new Float32Array(buffer) };
}
