import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { crashReporter } from '@/services/crash';
import { push } from '@/services/push';
import { messageAlert, offerAlert, statusAlert } from '@/services/push/alerts';
import type { PushPayload } from '@/services/push/PushService';
import { useForeground } from './foreground';
import { knownOrder } from './orders';
import { useUser } from './session';
import { useSocketEvent } from './socket';

const report = (error: Error): void => crashReporter.recordError(error);

/**
 * Raises a notification for each event that the user is not already looking at. Call it before
 * `useConnection`: it tells news from repeats by the order that was held before the event.
 */
export function usePushAlerts(): void {
  const { id: userId, role } = useUser();
  const client = useQueryClient();
  const pathname = usePathname();
  const foreground = useForeground();
  const raise = (payload: PushPayload | undefined): void => {
    if (!payload || (foreground && payload.path === pathname)) return;
    push.send(userId, payload).catch(report);
  };

  useSocketEvent('order.status', (order) => {
    const known = knownOrder(client, order.id);
    const isNews = !known || (order.version > known.version && order.status !== known.status);
    if (isNews) raise(statusAlert(role, order));
  });
  useSocketEvent('job.offer', (offer) => foreground || raise(offerAlert(offer)));
  useSocketEvent('message.new', (message) => {
    if (message.senderId !== userId) raise(messageAlert(message));
  });

  useEffect(() => {
    push.register(userId).catch(report);
    const stop = push.onMessage(({ opened, path }) => opened && router.navigate(path));
    return () => {
      stop();
      push.register(null).catch(report);
    };
  }, [userId]);
}
