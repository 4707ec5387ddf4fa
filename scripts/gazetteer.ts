/** Writes the country's towns, villages and airports into apps/api/data/generated. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { BARANGAYS_FILE, GAZETTEER_FILE } from '../apps/api/src/places/data-files';
import { airportEntries, provinceEntries, settle } from './gazetteer-towns';
import { airports, provinces } from './gazetteer-sources';

const settled = provinces().map(settle);
const towns = settled.flatMap((province) => province.towns);
const entries = [
  ...provinceEntries(settled),
  ...towns.map(({ entry }) => entry),
  ...settled.flatMap((province) => province.villages),
  ...airportEntries(airports(), towns),
];
const barangays = Object.fromEntries(
  towns.map(({ label, barangays }) => [label, [...barangays.keys()]]),
);

mkdirSync(dirname(GAZETTEER_FILE), { recursive: true });
writeFileSync(GAZETTEER_FILE, JSON.stringify(entries));
writeFileSync(BARANGAYS_FILE, JSON.stringify(barangays));
console.log(`Gazetteer: ${entries.length} places, ${towns.length} of them towns.`);
