import type { JobOffer, Message, Order, Role } from '@frp/core';
import { orderTitle, statusLabel } from '@/strings/orders';
import { PUSH_WORDS } from '@/strings/push';
import { statusSentence } from '@/strings/tracking';
import type { PushPayload } from './PushService';

/** What a status is worth telling each role, leaving out what they did themselves. */
export function statusAlert(role: Role, order: Order): PushPayload | undefined {
  const { id, status } = order;
  if (role === 'restaurant' && status === 'placed') {
    return { title: PUSH_WORDS.newOrder, body: PUSH_WORDS.newOrderBody, path: '/partner' };
  }
  if (role === 'driver' && (status === 'ready' || status === 'cancelled')) {
    const title = status === 'ready' ? PUSH_WORDS.foodReady : PUSH_WORDS.jobCancelled;
    return { title, body: order.cancelReason ?? order.pickup.text, path: `/driver/job/${id}` };
  }
  if (role === 'customer' && order.timeline.length > 1) {
    const title = `${orderTitle(order)}: ${statusLabel(status)}`;
    return { title, body: statusSentence(order), path: `/orders/${id}` };
  }
  return undefined;
}

export const offerAlert = (offer: JobOffer): PushPayload => ({
  title: PUSH_WORDS.offer(offer),
  body: offer.pickup.text,
  path: '/driver',
});

export const messageAlert = ({ orderId, text }: Message): PushPayload => ({
  title: PUSH_WORDS.message,
  body: text,
  path: `/chat/${orderId}`,
});
