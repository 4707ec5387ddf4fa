import type { LatLng, Point } from '@frp/core';
import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { useMemo } from 'react';
import { currentPosition } from '@/services/location';
import { isSameSpot, plainPoint } from '@/services/places';
import { useLabelled } from './places';
import { useSettled } from './useSettled';

export type LocationStatus = 'locating' | 'slow' | 'denied' | 'unavailable' | 'outside' | 'ready';

export interface CurrentPlace {
  status: LocationStatus;
  /** Only when `ready`. */
  place?: Point;
  refresh: () => void;
}

type Sighting = { position: LatLng; at: number } | { problem: 'denied' | 'unavailable' };

const SLOW_MS = 4_000;
const LOOK_AGAIN_MS = 30_000;
/** After this long the customer may be anywhere, so an old position is no pickup. */
const TRUSTED_MS = 5 * 60_000;

const trusted = (seen: Sighting | undefined): LatLng | undefined =>
  seen && 'position' in seen && Date.now() - seen.at < TRUSTED_MS ? seen.position : undefined;

async function locate({ client, queryKey }: QueryFunctionContext): Promise<Sighting> {
  const located = await currentPosition();
  const last = client.getQueryData<Sighting>(queryKey);
  if (located.ok) {
    const known = last && 'position' in last ? last.position : undefined;
    // Jitter must not move a pickup, which would price the trip again.
    const position = known && isSameSpot(known, located.fix) ? known : located.fix;
    return { position, at: Date.now() };
  }
  if (located.problem === 'denied') return { problem: 'denied' };
  return last && trusted(last) ? last : { problem: 'unavailable' };
}

/**
 * Where the phone is, with words for it, or why that is not known. A screen that stays mounted
 * behind others says whether it is `onShow`, and so looks again each time it comes back.
 */
export function useCurrentPlace(onShow = true): CurrentPlace {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: locate,
    staleTime: LOOK_AGAIN_MS,
    refetchOnReconnect: false,
    subscribed: onShow,
  });
  const seen = isFetching && !trusted(data) ? undefined : data;
  const labelled = useLabelled(seen && 'position' in seen ? seen.position : undefined);
  const problem = seen && 'problem' in seen ? seen.problem : undefined;
  const slow = useSettled(!labelled && !problem, SLOW_MS, false);
  const place = useMemo(() => labelled && plainPoint(labelled), [labelled]);
  const refresh = (): void => void refetch({ cancelRefetch: false });

  if (problem) return { status: problem, refresh };
  if (!labelled) return { status: slow ? 'slow' : 'locating', refresh };
  if (!labelled.served) return { status: 'outside', refresh };
  return { status: 'ready', place, refresh };
}
