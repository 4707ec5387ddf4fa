import type { FareTableKey, Rates } from '@frp/core';
import { versionSchema } from '../../cities/version-log';

export interface StoredTable extends FareTableKey {
  rates: Rates;
}

export const FARE_TABLE_VERSION = 'FareTableVersion';
export const FareTableVersionSchema = versionSchema('fare_table_versions');
