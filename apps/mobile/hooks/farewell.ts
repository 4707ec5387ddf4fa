import { useSyncExternalStore } from 'react';

// Kept apart from the store, which holds nothing while nobody is signed in.
let farewell: string | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setFarewell(message: string | undefined): void {
  farewell = message;
  listeners.forEach((listener) => listener());
}

/** Why the last user was signed out, for Sign in to show. */
export const useFarewell = (): string | undefined =>
  useSyncExternalStore(subscribe, () => farewell);
