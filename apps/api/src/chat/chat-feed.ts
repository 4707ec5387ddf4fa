import type { Message } from '@frp/core';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import { ChangeFeed } from '../common/change-feed';
import { MessageRecord, toMessage } from './schemas/message.schema';

/** Raised on every server for each stored message. */
export const MESSAGE_SENT = 'message.sent';
export interface MessageSent {
  recipientId: string;
  message: Message;
}

@Injectable()
export class ChatFeed implements OnModuleInit, OnModuleDestroy {
  private readonly feed: ChangeFeed<MessageRecord>;

  constructor(@InjectModel(MessageRecord.name) model: Model<MessageRecord>, events: EventEmitter2) {
    this.feed = new ChangeFeed(model, {
      apply: (change) => {
        if (change.operationType !== 'insert') return;
        const message = toMessage(change.fullDocument);
        const recipientId = change.fullDocument.parties.find((id) => id !== message.senderId);
        if (recipientId) events.emit(MESSAGE_SENT, { recipientId, message } satisfies MessageSent);
      },
    });
  }

  onModuleInit(): Promise<void> {
    return this.feed.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.feed.stop();
  }
}
