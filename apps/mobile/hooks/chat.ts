import type { Message, MessagePayload } from '@frp/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { allPages } from '@/services/allPages';
import { api } from '@/services/api';
import { ORDERS_KEY } from './orders';

const keyOf = (orderId: string): string[] => [...ORDERS_KEY, 'messages', orderId];
const pathOf = (orderId: string): string => `/orders/${encodeURIComponent(orderId)}/messages`;

/** A message may come by socket, by reply and by list, and is shown once. */
const joined = (held: Message[] = [], more: Message[]): Message[] =>
  [...new Map([...held, ...more].map((message) => [message.id, message])).values()].sort(
    (a, b) => a.sentAt.localeCompare(b.sentAt) || a.id.localeCompare(b.id),
  );

export function rememberMessage(client: QueryClient, message: Message): void {
  client.setQueryData<Message[]>(keyOf(message.orderId), (held) => joined(held, [message]));
}

/** Oldest first. */
export function useMessages(orderId: string): UseQueryResult<Message[]> {
  const client = useQueryClient();
  return useQuery({
    queryKey: keyOf(orderId),
    async queryFn({ signal }) {
      const listed = await allPages<Message>(pathOf(orderId), signal);
      return joined(client.getQueryData(keyOf(orderId)), listed);
    },
  });
}

export function useSendMessage(orderId: string): UseMutationResult<Message, Error, MessagePayload> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (payload) => api.post<Message>(pathOf(orderId), payload),
    onSuccess: (message) => rememberMessage(client, message),
  });
}
