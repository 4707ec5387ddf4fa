import type { User } from '@frp/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store';
import { userChanged } from '@/store/session';

export const ME_KEY = ['me'];
const APPROVAL_POLL_MS = 5_000;

export const useSession = (): { user: User | null } => useAppSelector((state) => state.session);

/** For screens behind sign-in. One that is closing after a sign-out still gets its last user. */
export function useUser(): User {
  const { user } = useSession();
  const [first] = useState(user);
  const known = user ?? first;
  if (!known) throw new Error('useUser needs a signed-in user.');
  return known;
}

/** Keeps the stored user in step with the server, and watches for a pending account's approval. */
export function useUserSync(): void {
  const dispatch = useAppDispatch();
  const { status } = useUser();
  const { data } = useQuery({
    queryKey: ME_KEY,
    queryFn: ({ signal }) => api.get<User>('/me', { signal }),
    refetchInterval: status === 'pending' && APPROVAL_POLL_MS,
  });
  useEffect(() => {
    if (data) dispatch(userChanged(data));
  }, [data, dispatch]);
}
