import type { ResetPayload, ResetStarted, Session, User } from '@frp/core';
import { AUTH } from '@/strings/auth';
import { ApiFailure } from './failure';
import { send } from './http';
import { closeSession } from './session';
import { keepTokens } from './tokens';

export type SignInRoute = '/auth/login' | '/auth/signup' | '/auth/reset/confirm';

export async function openSession(url: SignInRoute, data: object): Promise<User> {
  const session = await send<Session>({ method: 'POST', url, data });
  await keepTokens(session);
  if (session.user.role !== 'admin') return session.user;
  await closeSession();
  throw new ApiFailure('forbidden', AUTH.consoleOnly);
}

export const requestReset = (data: ResetPayload): Promise<ResetStarted> =>
  send({ method: 'POST', url: '/auth/reset', data });
