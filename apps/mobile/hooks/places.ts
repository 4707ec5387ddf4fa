import type { LabelledPoint, LatLng, PlaceResults } from '@frp/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/services/api';
import { PLACE_WORDS } from '@/strings/places';

const FRESH_MS = 5 * 60_000;

/** Earlier results stay up while the next are on their way, so that the list does not blink. */
export function usePlaceSearch(q: string, near: LatLng | undefined): UseQueryResult<PlaceResults> {
  const params = { q, lat: near?.lat, lng: near?.lng };
  return useQuery({
    queryKey: ['places', params],
    queryFn: q ? ({ signal }) => api.get<PlaceResults>('/places', { params, signal }) : skipToken,
    placeholderData: q ? keepPreviousData : undefined,
    staleTime: FRESH_MS,
  });
}

/** Words for a position: undefined while they load, and its coordinates if they cannot be had. */
export function useLabelled(position: LatLng | undefined): LabelledPoint | undefined {
  const params = useMemo(() => position && { lat: position.lat, lng: position.lng }, [position]);
  const { data, isError } = useQuery({
    queryKey: ['places', 'reverse', params],
    queryFn: params
      ? ({ signal }) => api.get<LabelledPoint>('/places/reverse', { params, signal })
      : skipToken,
    staleTime: FRESH_MS,
  });
  return useMemo(() => {
    if (data || !params || !isError) return data;
    // Whether it is served is then left for the quote to say.
    return { ...params, text: PLACE_WORDS.pinUnlabelled(params), served: true };
  }, [data, params, isError]);
}
