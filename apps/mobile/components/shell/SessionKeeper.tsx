import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { LiveConnection } from '@/components/live/LiveConnection';
import { toast } from '@/components/ui';
import { useUserSync } from '@/hooks/session';
import { onSessionRefused } from '@/services/session';
import { useAppDispatch } from '@/store';
import { signedOut } from '@/store/session';

/** Mounted for as long as one user is signed in. */
export function SessionKeeper(): ReactElement {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  useUserSync();
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () =>
      onSessionRefused(({ message }) => {
        dispatch(signedOut());
        toast(message, 'info');
      }),
    [dispatch],
  );
  return <LiveConnection />;
}
