import { join } from 'node:path';
import { readJson } from '../places/data-files';

export const readBundled = <T>(name: string): T => readJson(join(__dirname, '../../data', name));
