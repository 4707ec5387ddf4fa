import { QuotePayload, type Quote } from '@frp/core';
import { Body, Controller, Post } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { QuotesService } from './quotes.service';

@Controller('quotes')
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Post()
  @Access('customer')
  create(@Caller() caller: Principal, @Body() payload: QuotePayload): Promise<Quote> {
    return this.quotes.create(caller.id, payload);
  }
}
