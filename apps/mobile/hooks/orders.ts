import { isActive, type Order, type Page, type ServerEvents, type Step } from '@frp/core';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { allPages } from '@/services/allPages';
import { api } from '@/services/api';
import { newerOrder, withPosition } from '@/services/orders/newerOrder';
import { sendStep } from '@/services/orders/sendStep';
import { usePagedQuery, type PagedQuery } from './paged';

/** Everything under this key is read again when the socket reconnects. */
export const ORDERS_KEY = ['orders'];
/** Lists of ended orders, read again whenever one ends. */
export const ENDED_KEY = [...ORDERS_KEY, 'ended'];
const ACTIVE_KEY = [...ORDERS_KEY, 'active'];
const EACH_KEY = [...ORDERS_KEY, 'each'];
const keyOf = (id: string | undefined): unknown[] => [...EACH_KEY, id];

export const knownOrder = (client: QueryClient, id: string): Order | undefined =>
  client.getQueryData<Order>(keyOf(id)) ??
  client.getQueryData<Order[]>(ACTIVE_KEY)?.find((order) => order.id === id);

/** One of each order that is still active, newest first. Of two with one id, the later stands. */
const activeOf = (orders: Order[]): Order[] =>
  [...new Map(orders.map((order) => [order.id, order])).values()]
    .filter(({ status }) => isActive(status))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

/** Files an order from any source, unless a newer version is held. Gives the one that stands. */
export function rememberOrder(client: QueryClient, incoming: Order): Order {
  const known = knownOrder(client, incoming.id);
  const order = newerOrder(known, incoming);
  client.setQueryData(keyOf(order.id), order);
  client.setQueryData<Order[]>(ACTIVE_KEY, (list) => list && activeOf([...list, order]));
  if (!isActive(order.status) && order.version !== known?.version) {
    void client.invalidateQueries({ queryKey: ENDED_KEY });
  }
  return order;
}

export function rememberPosition(
  client: QueryClient,
  { orderId, ...position }: ServerEvents['driver.location'],
): void {
  const known = knownOrder(client, orderId);
  if (known) client.setQueryData(keyOf(orderId), withPosition(known, position));
}

export function refetchOrders(client: QueryClient): void {
  const orders = { queryKey: ORDERS_KEY };
  // Invalidating alone would let a first read that is already on its way stand.
  void client.cancelQueries(orders).then(() => client.invalidateQueries(orders));
}

export function useOrder(id: string | undefined): UseQueryResult<Order> {
  const client = useQueryClient();
  return useQuery({
    queryKey: keyOf(id),
    queryFn: id
      ? async ({ signal }) =>
          rememberOrder(client, await api.get(`/orders/${encodeURIComponent(id)}`, { signal }))
      : skipToken,
  });
}

const heldOrders = (client: QueryClient): Order[] =>
  client.getQueriesData<Order>({ queryKey: EACH_KEY }).flatMap(([, order]) => order ?? []);

async function readActive(client: QueryClient, signal: AbortSignal): Promise<Order[]> {
  const before = new Map(heldOrders(client).map(({ id, version }) => [id, version]));
  const listed = await allPages<Order>('/orders', signal, { active: true });
  // An order that was announced while the list was on its way may be missing from it.
  const announced = heldOrders(client).filter(({ id, version }) => before.get(id) !== version);
  return activeOf([...announced, ...listed.map((order) => rememberOrder(client, order))]);
}

export function useActiveOrders(): UseQueryResult<Order[]> {
  const client = useQueryClient();
  return useQuery({ queryKey: ACTIVE_KEY, queryFn: ({ signal }) => readActive(client, signal) });
}

export const usePastOrders = (): PagedQuery<Page<Order>> =>
  usePagedQuery([...ENDED_KEY, 'history'], '/orders', { active: false });

function useOrderChange<Input>(
  change: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: (order) => void rememberOrder(client, order),
    // Either the order had moved on or the reply was lost, so what is shown may be out of date.
    onError: () => refetchOrders(client),
  });
}

export const useCancelOrder = (): UseMutationResult<Order, Error, string> =>
  useOrderChange((id: string) => api.post(`/orders/${id}/cancel`));

interface StepInput {
  orderId: string;
  step: Step;
  reason?: string;
}

/** Takes a step now or fails. A driver's steps go through the outbox instead. */
export const useOrderStep = (): UseMutationResult<Order, Error, StepInput> =>
  useOrderChange(({ orderId, ...step }: StepInput) =>
    sendStep(orderId, { stepId: randomUUID(), ...step }),
  );
