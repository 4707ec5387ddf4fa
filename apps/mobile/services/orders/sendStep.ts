import type { Order, StepPayload } from '@frp/core';
import { api } from '../api';

export const sendStep = (orderId: string, payload: StepPayload): Promise<Order> =>
  api.post(`/orders/${orderId}/steps`, payload);
