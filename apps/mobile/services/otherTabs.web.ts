import { parseTokens, TOKENS_KEY } from './tokens';

function reloadForAnotherUser({ key, oldValue, newValue }: StorageEvent): void {
  if (key !== TOKENS_KEY) return;
  if (parseTokens(oldValue)?.userId !== parseTokens(newValue)?.userId) window.location.reload();
}

/** A browser's tabs share one sign-in, so none may go on showing a user who has left. */
export function followOtherTabs(): (() => void) | undefined {
  window.addEventListener('storage', reloadForAnotherUser);
  return () => window.removeEventListener('storage', reloadForAnotherUser);
}
