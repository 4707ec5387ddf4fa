import { LIMITS, type Address, type AddressPayload, type Page } from '@frp/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

const KEY = ['addresses'];
const PATH = '/me/addresses';

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: KEY,
    staleTime: 60_000,
    queryFn: async ({ signal }) => {
      const params = { limit: LIMITS.savedAddresses };
      return (await api.get<Page<Address>>(PATH, { params, signal })).items;
    },
  });
}

function useAddressWrite<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  // After a failure too: the write may have gone through with only its reply lost.
  const onSettled = (): void => void queryClient.invalidateQueries({ queryKey: KEY });
  return useMutation({ mutationFn, onSettled });
}

/** With an `id` it changes that address; without, it adds one. */
export type AddressDraft = AddressPayload & { id?: string };

export const useSaveAddress = (): UseMutationResult<Address, Error, AddressDraft> =>
  useAddressWrite(({ id, ...address }: AddressDraft) =>
    id ? api.patch<Address>(`${PATH}/${id}`, address) : api.post<Address>(PATH, address),
  );

export const useRemoveAddress = (): UseMutationResult<void, Error, string> =>
  useAddressWrite((id: string) => api.delete<void>(`${PATH}/${id}`));
