import type { Session } from '@frp/core';
import { vault } from './vault';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

const KEY = 'tokens';

export async function readTokens(): Promise<Tokens | undefined> {
  const stored = await vault.read(KEY);
  return stored === null ? undefined : (JSON.parse(stored) as Tokens);
}

export function keepTokens({ user, accessToken, refreshToken }: Session): Promise<void> {
  const tokens: Tokens = { userId: user.id, accessToken, refreshToken };
  return vault.write(KEY, JSON.stringify(tokens));
}

export const forgetTokens = (): Promise<void> => vault.erase(KEY);
