import type { Restaurant, StorePayload } from '@frp/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { api, isFailure } from '@/services/api';
import { savePhoto, type PhotoEdit } from '@/services/photos';

const STORE_KEY = ['store'];
/** Whether the store is open changes with the clock. */
const REFRESH_MS = 60_000;

async function readStore(signal: AbortSignal): Promise<Restaurant | null> {
  try {
    return await api.get<Restaurant>('/store', { signal });
  } catch (error) {
    if (isFailure(error, 'not_found')) return null;
    throw error;
  }
}

/** The partner's store, or null until it is set up. */
export const useOwnStore = (): UseQueryResult<Restaurant | null> =>
  useQuery({
    queryKey: STORE_KEY,
    queryFn: ({ signal }) => readStore(signal),
    refetchInterval: REFRESH_MS,
  });

function useStoreWrite<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => client.invalidateQueries({ queryKey: STORE_KEY }),
  });
}

export interface StoreEdit {
  store: StorePayload;
  photo: PhotoEdit;
}

export const useSaveStore = (): UseMutationResult<unknown, Error, StoreEdit> =>
  useStoreWrite(async ({ store, photo }: StoreEdit) => {
    await api.put('/store', store);
    await savePhoto('/store', photo);
  });

export const useSwitchStore = (): UseMutationResult<unknown, Error, boolean> =>
  useStoreWrite((open: boolean) => api.patch('/store', { open }));
