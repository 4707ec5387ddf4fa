import type { Address, LatLng } from '@frp/core';
import { isSameSpot } from '@/services/places';
import { useAppSelector } from '@/store';
import type { NotedPlace } from '@/store/booking';
import { useAddresses } from './addresses';

export interface Known {
  saved: Address[];
  /** Those that are not among the saved ones. */
  recent: NotedPlace[];
  count: number;
}

/** At most `limit` of each kind, and none at `except`: a trip's other end is no use as this one. */
export function useKnownPlaces(except?: LatLng, limit?: number): Known {
  const addresses = useAddresses().data ?? [];
  const recentPlaces = useAppSelector((state) => state.booking.recentPlaces);
  const usable = (point: LatLng): boolean => !except || !isSameSpot(point, except);
  const saved = addresses.filter(usable).slice(0, limit);
  const recent = recentPlaces
    .filter(({ point }) => usable(point) && !saved.some((other) => isSameSpot(other, point)))
    .slice(0, limit);
  return { saved, recent, count: saved.length + recent.length };
}
