import type { Session, SignInPayload } from '@frp/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { SIGN_IN } from '../strings/common';
import { http } from './client';
import { ConsoleFailure } from './failure';
import { storeSession } from './session';

const revoke = ({ refreshToken }: Session): Promise<unknown> =>
  http.post('/auth/logout', { refreshToken });

export function useSignIn(): UseMutationResult<void, Error, SignInPayload> {
  return useMutation({
    mutationFn: async (payload) => {
      const { data: session } = await http.post<Session>('/auth/login', payload);
      if (session.user.role === 'admin') return storeSession(session);
      await revoke(session);
      throw new ConsoleFailure(SIGN_IN.notAdministrator);
    },
    gcTime: 0,
  });
}

/** Forgets the sign-in first, so that signing out works with no connection too. */
export function useSignOut(): UseMutationResult<unknown, Error, Session> {
  return useMutation({ onMutate: () => storeSession(null), mutationFn: revoke });
}
