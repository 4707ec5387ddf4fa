import type { LatLng, Menu, NearbyRestaurant, Page, Restaurant } from '@frp/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './paged';

/** Stores close and dishes sell out while a menu lies open. */
const LIVE = { staleTime: 0, refetchInterval: 60_000 };

const pathOf = (id: string): string => `/restaurants/${encodeURIComponent(id)}`;

export const useNearbyRestaurants = (
  { lat, lng }: LatLng,
  q: string,
): PagedQuery<Page<NearbyRestaurant>> =>
  usePagedQuery(['restaurants', 'near', lat, lng, q], '/restaurants', { lat, lng, q });

export const useRestaurant = (id: string): UseQueryResult<Restaurant> =>
  useQuery({
    ...LIVE,
    queryKey: ['restaurants', id],
    queryFn: ({ signal }) => api.get<Restaurant>(pathOf(id), { signal }),
  });

export const useMenu = (id: string): UseQueryResult<Menu> =>
  useQuery({
    ...LIVE,
    queryKey: ['restaurants', id, 'menu'],
    queryFn: ({ signal }) => api.get<Menu>(`${pathOf(id)}/menu`, { signal }),
  });
