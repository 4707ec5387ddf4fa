import type { Session } from '@frp/core';
import { vault } from './vault';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export const TOKENS_KEY = 'tokens';

export const parseTokens = (stored: string | null): Tokens | undefined =>
  stored === null ? undefined : (JSON.parse(stored) as Tokens);

export const readTokens = (): Promise<Tokens | undefined> =>
  vault.read(TOKENS_KEY).then(parseTokens);

export function keepTokens({ user, accessToken, refreshToken }: Session): Promise<void> {
  const tokens: Tokens = { userId: user.id, accessToken, refreshToken };
  return vault.write(TOKENS_KEY, JSON.stringify(tokens));
}

export const forgetTokens = (): Promise<void> => vault.erase(TOKENS_KEY);
