import type { Role } from '@frp/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/hooks/session';

const HOMES: Partial<Record<Role, string>> = {
  customer: '/',
  driver: '/driver',
  restaurant: '/partner',
};

/** The one route that is open to all. It leads to the home of whoever is signed in. */
export function StartScreen(): ReactElement {
  const { user } = useSession();
  return <Redirect href={(user && HOMES[user.role]) ?? '/sign-in'} />;
}
