import type { CitySummary, Outline } from '@frp/core';
import { versionSchema } from '../version-log';

export interface StoredCity extends CitySummary {
  outline: Outline;
}

export const CITY_VERSION = 'CityVersion';
export const CityVersionSchema = versionSchema('city_versions');
