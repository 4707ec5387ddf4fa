import { MessagePayload, PageQuery, type Message, type Page } from '@frp/core';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { ChatService } from './chat.service';

@Controller('orders/:id/messages')
@Access('customer', 'driver')
export class ChatController {
  constructor(private readonly chat: ChatService) {}

  @Get()
  list(
    @Caller() caller: Principal,
    @Param('id', IdPipe) orderId: string,
    @Query() query: PageQuery,
  ): Promise<Page<Message>> {
    return this.chat.list(caller, orderId, query);
  }

  @Post()
  send(
    @Caller() caller: Principal,
    @Param('id', IdPipe) orderId: string,
    @Body() payload: MessagePayload,
  ): Promise<Message> {
    return this.chat.send(caller, orderId, payload);
  }
}
