import type { FareTable, FareTableKey, FareTablePayload, Page } from '@frp/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useWrite, type Write } from './write';

export const FARE_TABLES = '/fare-tables';

const tablePath = ({ city, vehicleType }: FareTableKey): string =>
  `/admin/fare-tables/${city}/${vehicleType}`;

export const tableChangesPath = (key: FareTableKey): string => `${tablePath(key)}/changes`;

export const putFareTable = (key: FareTableKey, table: FareTablePayload): Promise<FareTable> =>
  api.put(tablePath(key), table);

export const getFareTables = async (): Promise<FareTable[]> =>
  (await api.get<Page<FareTable>>(FARE_TABLES)).items;

export const useFareTables = (): UseQueryResult<FareTable[]> =>
  useQuery({ queryKey: [FARE_TABLES], queryFn: getFareTables });

export const useSaveFareTable = (key: FareTableKey): Write<Required<FareTablePayload>> =>
  useWrite([FARE_TABLES, tableChangesPath(key)], (table) => putFareTable(key, table));
