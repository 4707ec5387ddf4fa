import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppSelector, useAppStore } from '@/store';
import { OutboxSender } from '@/store/outboxSender';
import { useOnline } from './online';
import { refetchOrders, rememberOrder } from './orders';
import { useLive } from './socket';

/** Tries the outbox whenever it gains an entry or the connection changes. */
export function useOutboxSender(): void {
  const store = useAppStore();
  const client = useQueryClient();
  const sender = useRef<OutboxSender>(undefined);
  const newestId = useAppSelector(({ outbox }) => outbox.entries.at(-1)?.id);
  const online = useOnline();
  const live = useLive();

  useEffect(() => {
    const started = new OutboxSender(store, {
      onTaken: (order) => rememberOrder(client, order),
      onRefused: () => refetchOrders(client),
    });
    sender.current = started;
    return () => started.stop();
  }, [store, client]);

  useEffect(() => void sender.current?.flush(), [newestId, online, live]);
}
