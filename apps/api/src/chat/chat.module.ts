import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { OrdersModule } from '../orders/orders.module';
import { ChatFeed } from './chat-feed';
import { ChatController } from './chat.controller';
import { ChatService } from './chat.service';
import { MessageRecord, MessageSchema } from './schemas/message.schema';

@Module({
  imports: [
    OrdersModule,
    MongooseModule.forFeature([{ name: MessageRecord.name, schema: MessageSchema }]),
  ],
  controllers: [ChatController],
  providers: [ChatFeed, ChatService],
  exports: [ChatService],
})
export class ChatModule {}
