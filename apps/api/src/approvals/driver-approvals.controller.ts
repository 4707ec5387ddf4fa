import { UsersQuery, type Page, type User } from '@frp/core';
import { Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Access } from '../common/access';
import { Failure } from '../common/failure';
import { IdPipe } from '../common/id.pipe';

@Controller('admin/drivers')
@Access('admin')
export class DriverApprovalsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  list(@Query() query: UsersQuery): Promise<Page<User>> {
    return this.accounts.list({ role: 'driver', status: query.status }, query);
  }

  @Post(':id/approve')
  @HttpCode(200)
  async approve(@Param('id', IdPipe) id: string): Promise<User> {
    await this.checkIsDriver(id);
    return this.accounts.approve(id);
  }

  @Post(':id/suspend')
  @HttpCode(200)
  async suspend(@Param('id', IdPipe) id: string): Promise<User> {
    await this.checkIsDriver(id);
    return this.accounts.suspend(id);
  }

  private async checkIsDriver(id: string): Promise<void> {
    if ((await this.accounts.get(id)).role !== 'driver') throw new Failure('not_found');
  }
}
