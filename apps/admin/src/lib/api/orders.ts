import type { AdminCancelPayload, GatewayPayload } from '@frp/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useWrite, type Write } from './write';

export const ORDERS = '/admin/orders';
const GATEWAY = '/admin/payment-gateway';

export const useCancelOrder = (id: string): Write<AdminCancelPayload> =>
  useWrite([ORDERS], (payload) => api.post(`${ORDERS}/${id}/cancel`, payload));

export const useGateway = (): UseQueryResult<GatewayPayload> =>
  useQuery({ queryKey: [GATEWAY], queryFn: () => api.get<GatewayPayload>(GATEWAY) });

export const useSetGateway = (): Write<GatewayPayload> =>
  useWrite([GATEWAY], (payload) => api.put(GATEWAY, payload));
