import { SearchPageQuery, type IssuedResetCode, type Page, type WaitingReset } from '@frp/core';
import { Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { ResetsService } from './resets.service';

@Controller('admin/resets')
@Access('admin')
export class ResetsController {
  constructor(private readonly resets: ResetsService) {}

  @Get()
  list(@Query() query: SearchPageQuery): Promise<Page<WaitingReset>> {
    return this.resets.waiting(query);
  }

  @Post(':id/code')
  @HttpCode(200)
  issueCode(@Param('id', IdPipe) id: string): Promise<IssuedResetCode> {
    return this.resets.issueCode(id);
  }
}
