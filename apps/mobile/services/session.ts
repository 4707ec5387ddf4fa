import { FAILURE_WORDS, type Session } from '@frp/core';
import { ApiFailure, isFailure } from './failure';
import { send } from './http';
import { forgetTokens, keepTokens, readTokens } from './tokens';

const listeners = new Set<(cause: ApiFailure) => void>();

/** Calls back when the server will no longer accept this device's sign-in. */
export function onSessionRefused(listener: (cause: ApiFailure) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function refuseSession(cause: ApiFailure): Promise<never> {
  await forgetTokens();
  listeners.forEach((listener) => listener(cause));
  throw cause;
}

export const accessToken = async (): Promise<string | undefined> =>
  (await readTokens())?.accessToken;

const signedOut = (): ApiFailure =>
  new ApiFailure('unauthenticated', FAILURE_WORDS.unauthenticated);

async function refresh(refused: string | undefined): Promise<string> {
  const held = await readTokens();
  if (!held) return refuseSession(signedOut());
  if (held.accessToken !== refused) return held.accessToken;

  const data = { refreshToken: held.refreshToken };
  const answer = await send<Session>({ method: 'POST', url: '/auth/refresh', data }).catch(
    (error: unknown) => {
      if (isFailure(error) && !error.transient) return error;
      throw error;
    },
  );
  // The user may have signed out, or another browser tab refreshed, while the answer was on its way.
  const now = await readTokens();
  if (now?.userId !== held.userId) throw signedOut();
  if (now.refreshToken !== held.refreshToken) return now.accessToken;

  if (isFailure(answer)) return refuseSession(answer);
  await keepTokens(answer);
  return answer.accessToken;
}

let renewal: Promise<string> | undefined;

/**
 * A token to replace one that was refused or is about to run out. All callers share one refresh.
 * Only a refusal ends the session: a refresh that got no verdict just throws.
 */
export function renewAccessToken(refused: string | undefined): Promise<string> {
  renewal ??= refresh(refused).finally(() => (renewal = undefined));
  return renewal;
}

/** Forgets the tokens at once, then tells the server if it can be reached. */
export async function closeSession(): Promise<void> {
  const held = await readTokens();
  await forgetTokens();
  if (!held) return;
  const data = { refreshToken: held.refreshToken };
  // Signing out must work offline; a token that nobody holds any more is harmless until it expires.
  send({ method: 'POST', url: '/auth/logout', data }).catch(() => undefined);
}
