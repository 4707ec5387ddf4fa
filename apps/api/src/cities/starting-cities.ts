import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { City } from '@frp/core';
import { PACKAGE_ROOT } from '../common/settings';

type StartingCity = Pick<City, 'id' | 'name' | 'timeZone' | 'outline'>;

export const STARTING_CITIES = JSON.parse(
  readFileSync(path.join(PACKAGE_ROOT, 'apps/api/data/cities.json'), 'utf8'),
) as StartingCity[];
