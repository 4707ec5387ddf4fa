import type { ProfilePayload, User } from '@frp/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { openSession, type SignInRoute } from '@/services/auth';
import { closeSession } from '@/services/session';
import { useAppDispatch } from '@/store';
import { signedIn, signedOut } from '@/store/session';
import { ACCOUNT } from '@/strings/account';
import { setFarewell } from './farewell';
import { ME_KEY } from './session';

/** Sends a payload to a route that answers with a session, and enters the app as its user. */
export function useSignIn(route: SignInRoute): (payload: object) => Promise<void> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return async (payload) => {
    const user = await openSession(route, payload);
    // An answer meant for the last user may have arrived since they signed out.
    queryClient.clear();
    setFarewell(undefined);
    dispatch(signedIn(user));
  };
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    await closeSession();
    dispatch(signedOut());
  };
}

export function useSaveProfile(): UseMutationResult<User, Error, ProfilePayload> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile: ProfilePayload) => api.patch<User>('/me', profile),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData(ME_KEY, user);
    },
  });
}

export function useRequestDeletion(): UseMutationResult<User, Error, void> {
  const signOut = useSignOut();
  return useMutation({
    mutationFn: () => api.post<User>('/me/deletion'),
    onSuccess: async () => {
      await signOut();
      setFarewell(ACCOUNT.deletionRequested);
    },
  });
}
