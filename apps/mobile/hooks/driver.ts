import type { Driver, Earnings, OnlinePayload } from '@frp/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { currentPosition, type LocationProblem } from '@/services/location';
import { ENDED_KEY, ORDERS_KEY } from './orders';
import { usePagedQuery, type PagedQuery } from './paged';

// Under the orders' key, so that a reconnect reads it again too.
const DRIVER_KEY = [...ORDERS_KEY, 'driver'];

export const useDriver = (): UseQueryResult<Driver> =>
  useQuery({ queryKey: DRIVER_KEY, queryFn: ({ signal }) => api.get('/drivers/me', { signal }) });

/** Gives the reason when the phone has no position to go online with. */
export function useSetOnline(): UseMutationResult<LocationProblem | undefined, Error, boolean> {
  const client = useQueryClient();
  return useMutation({
    async mutationFn(online) {
      const located = online ? await currentPosition() : undefined;
      if (located?.ok === false) return located.problem;
      const payload: OnlinePayload = { online, lat: located?.fix.lat, lng: located?.fix.lng };
      const driver = await api.put<Driver>('/drivers/me/online', payload);
      await client.cancelQueries({ queryKey: DRIVER_KEY });
      client.setQueryData(DRIVER_KEY, driver);
    },
    onError: () => void client.invalidateQueries({ queryKey: DRIVER_KEY }),
  });
}

export const useEarnings = (): PagedQuery<Earnings> =>
  usePagedQuery([...ENDED_KEY, 'earnings'], '/earnings');
