import {
  NO_VERSION,
  VEHICLE_TYPES,
  type City,
  type CityPayload,
  type Page,
  type Place,
  type PlaceResults,
  type Rates,
  type VehicleType,
} from '@frp/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { FARE_TABLES, putFareTable } from './fares';
import { useWrite, type Write } from './write';

const CITIES = '/cities';

export const cityChangesPath = (id: string): string => `/admin/cities/${id}/changes`;

const putCity = (id: string, city: CityPayload): Promise<City> =>
  api.put(`/admin/cities/${id}`, city);

export const useCities = (): UseQueryResult<City[]> =>
  useQuery({ queryKey: [CITIES], queryFn: async () => (await api.get<Page<City>>(CITIES)).items });

/** Saves a change to the city as it was read, and is refused if it has changed since. */
export function useSaveCity(city: City): Write<Partial<CityPayload>> {
  const { id, updatedAt, ...read } = city;
  return useWrite([CITIES, cityChangesPath(id)], (change) => putCity(id, { ...read, ...change }));
}

export interface NewCity extends Omit<CityPayload, 'version'> {
  id: string;
  rates: Partial<Record<VehicleType, Rates>>;
}

export const useAddCity = (): Write<NewCity> =>
  useWrite([CITIES, FARE_TABLES], async ({ id, rates, ...city }) => {
    await putCity(id, { ...city, version: NO_VERSION });
    // The city exists from here on. Its page points out a table that is missing and offers to add it.
    await Promise.allSettled(
      VEHICLE_TYPES.flatMap((vehicleType) => {
        const table = rates[vehicleType];
        return table
          ? putFareTable({ city: id, vehicleType }, { ...table, version: NO_VERSION })
          : [];
      }),
    );
  });

export const usePlaces = (q: string): UseQueryResult<Place[]> =>
  useQuery({
    queryKey: ['/places', q],
    queryFn: async () => (await api.get<PlaceResults>('/places', { q })).items,
    enabled: q !== '',
  });
