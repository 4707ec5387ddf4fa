'use client';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SignInPage } from '@/components/auth/SignInPage';
import { Loading } from '@/components/ui/States';
import { Toasts } from '@/components/ui/Toasts';
import { isRefusal } from '@/lib/api/failure';
import { useSession } from '@/lib/api/session';
import { DraftsProvider } from '@/lib/editing/drafts';
import { Shell } from './Shell';

// With no connection a request should fail and say so, not wait unseen and be sent much later.
const createClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (count, error) => count < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

/** Signing in happens in place, so a link to any page leads to that page afterwards. */
export function Console({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createClient);
  const session = useSession();

  useEffect(() => {
    if (session === null) client.removeQueries();
  }, [client, session]);

  return (
    <QueryClientProvider client={client}>
      <DraftsProvider>
        {session === undefined && <Loading />}
        {session === null && <SignInPage />}
        {session && (
          <Toasts>
            <Shell session={session}>{children}</Shell>
          </Toasts>
        )}
      </DraftsProvider>
    </QueryClientProvider>
  );
}
