import { useEffect, type ReactElement } from 'react';
import { NewOrderAlert } from '@/components/partner/NewOrderAlert';
import { useConnection } from '@/hooks/connection';
import { usePushAlerts } from '@/hooks/push';
import { useUser } from '@/hooks/session';
import { crashReporter } from '@/services/crash';
import { DriverDuty } from './DriverDuty';

/** What runs behind every screen while someone is signed in. */
export function LiveConnection(): ReactElement | null {
  const { id, role } = useUser();
  usePushAlerts();
  useConnection();
  useEffect(() => {
    crashReporter.setUser(id);
    return () => crashReporter.setUser(null);
  }, [id]);
  if (role === 'restaurant') return <NewOrderAlert />;
  return role === 'driver' ? <DriverDuty /> : null;
}
