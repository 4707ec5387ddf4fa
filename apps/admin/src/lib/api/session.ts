import type { Session } from '@frp/core';
import { useMemo, useSyncExternalStore } from 'react';

/** The phone app's web build shares this origin, so this key must differ from all of its own. */
const KEY = 'console.session';

const stored = (): string | null => localStorage.getItem(KEY);
const parsed = (json: string | null): Session | null =>
  JSON.parse(json ?? 'null') as Session | null;

/** Read afresh each time, because another tab may have rotated the tokens. */
export const currentSession = (): Session | null => parsed(stored());

export function storeSession(session: Session | null): void {
  if (session) localStorage.setItem(KEY, JSON.stringify(session));
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  window.dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

function subscribe(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

/** Undefined while the exported page is still being hydrated. */
export function useSession(): Session | null | undefined {
  const json = useSyncExternalStore(subscribe, stored, () => undefined);
  return useMemo(() => (json === undefined ? undefined : parsed(json)), [json]);
}
