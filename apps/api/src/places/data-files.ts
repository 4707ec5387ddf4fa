import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const DATA_DIR = join(__dirname, '../../data');

export const LANDMARKS_DIR = join(DATA_DIR, 'landmarks');
export const TOWN_OUTLINES_FILE = join(DATA_DIR, 'town-outlines.json');
/** These two are written by scripts/gazetteer.ts. */
export const GAZETTEER_FILE = join(DATA_DIR, 'generated/gazetteer.json');
export const BARANGAYS_FILE = join(DATA_DIR, 'generated/barangays.json');

export const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8')) as T;
