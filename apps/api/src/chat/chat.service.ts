import {
  isActive,
  ORDER_WORDS,
  type Message,
  type MessagePayload,
  type Page,
  type PageQuery,
  type User,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { isDuplicateKey } from '../common/faults';
import { pageOf, rowsToRead } from '../common/paging';
import { sortKey } from '../common/sort-key';
import { OrdersService } from '../orders/orders.service';
import { MessageRecord, toMessage } from './schemas/message.schema';

@Injectable()
export class ChatService {
  constructor(
    @InjectModel(MessageRecord.name) private readonly messages: Model<MessageRecord>,
    private readonly orders: OrdersService,
    private readonly clock: Clock,
  ) {}

  async list(caller: Principal, orderId: string, query: PageQuery): Promise<Page<Message>> {
    await this.orders.get(caller, orderId);
    const rows = await this.messages
      .find({ parties: caller.id, orderId, _id: { $gt: query.cursor ?? '' } })
      .sort({ _id: 1 })
      .limit(rowsToRead(query))
      .lean();
    return pageOf(rows, query, toMessage);
  }

  /** A repeat of a stored message gets that message, even if the chat has closed since. */
  async send(caller: Principal, orderId: string, payload: MessagePayload): Promise<Message> {
    try {
      return toMessage(await this.store(caller, orderId, payload));
    } catch (error) {
      const { messageId } = payload;
      if (!messageId || !(error instanceof Failure || isDuplicateKey(error))) throw error;
      const sent = await this.messages.findOne({ orderId, senderId: caller.id, messageId }).lean();
      if (!sent) throw error;
      return toMessage(sent);
    }
  }

  /** Both sides of the conversation go, since replies quote names and addresses too. */
  async erase({ id }: User): Promise<void> {
    await this.messages.deleteMany({ parties: id });
  }

  private async store(
    caller: Principal,
    orderId: string,
    { text, messageId }: MessagePayload,
  ): Promise<MessageRecord> {
    const { status, customerId, driverId } = await this.orders.get(caller, orderId);
    if (!isActive(status) || driverId === null) {
      throw new Failure('wrong_state', { message: ORDER_WORDS.chatClosed });
    }
    const sentAt = this.clock.now();
    const from = { _id: sortKey(sentAt), senderId: caller.id, parties: [customerId, driverId] };
    return this.messages.create({ ...from, orderId, text, sentAt, messageId });
  }
}
