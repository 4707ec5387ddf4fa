import type { Role } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { MESSAGE_SENT, type MessageSent } from '../chat/chat-feed';
import { DispatchService } from '../dispatch/dispatch.service';
import { ORDER_CHANGED, type OrderChanged } from '../orders/order-events';
import { toOrder } from '../orders/order-view';
import { JOB_MOVED, type JobMoved } from '../tracking/tracking-events';
import { Connections } from './connections';

/** Tells this server's sockets what the change streams bring. */
@Injectable()
export class Announcer {
  constructor(
    private readonly connections: Connections,
    private readonly dispatch: DispatchService,
  ) {}

  @OnEvent(ORDER_CHANGED)
  orderChanged(change: OrderChanged): void {
    if (change.order.version !== change.before?.version) this.tellParties(change);
    if (change.order.offer?.id !== change.before?.offer?.id) this.tellOffered(change);
  }

  @OnEvent(JOB_MOVED)
  jobMoved({ customerId, location }: JobMoved): void {
    this.connections.send(customerId, 'driver.location', location);
  }

  @OnEvent(MESSAGE_SENT)
  messageSent({ recipientId, message }: MessageSent): void {
    this.connections.send(recipientId, 'message.new', message);
  }

  private tellParties({ order, before }: OrderChanged): void {
    const tell = (role: Role, id?: string | null): void => {
      if (!id || !this.connections.isHere(id)) return;
      this.connections.send(id, 'order.status', toOrder(order, { id, role }));
    };
    tell('customer', order.customerId);
    tell('restaurant', order.restaurantOwnerId);
    tell('driver', order.driverId);
    if (before?.driverId !== order.driverId) tell('driver', before?.driverId);
  }

  private tellOffered({ order, before }: OrderChanged): void {
    if (before?.offer) {
      const { id: offerId, driverId } = before.offer;
      const assigned = order.driverId === driverId;
      this.connections.send(driverId, 'job.closed', { offerId, orderId: order._id, assigned });
    }
    const offer = this.dispatch.offerOn(order);
    if (offer && order.offer) this.connections.send(order.offer.driverId, 'job.offer', offer);
  }
}
