import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { LiveConnection } from '@/components/live/LiveConnection';
import { setFarewell } from '@/hooks/farewell';
import { useUserSync } from '@/hooks/session';
import { onSessionRefused } from '@/services/session';
import { useAppStore } from '@/store';
import { signedOut } from '@/store/session';

/** Mounted for as long as one user is signed in. */
export function SessionKeeper(): ReactElement {
  const store = useAppStore();
  const queryClient = useQueryClient();
  useUserSync();
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () =>
      onSessionRefused(({ message }) => {
        // Requests in flight are refused after a sign-out too, which is no news to the user.
        if (!store.getState().session.user) return;
        store.dispatch(signedOut());
        setFarewell(message);
      }),
    [store],
  );
  return <LiveConnection />;
}
