import { SearchPageQuery, SIGN_UP_ROLES, type Page, type User } from '@frp/core';
import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Access, Caller, type Principal } from '../common/access';

@Controller()
export class DeletionController {
  constructor(private readonly accounts: AccountsService) {}

  @Post('me/deletion')
  @Access(...SIGN_UP_ROLES)
  @HttpCode(200)
  request(@Caller() caller: Principal): Promise<User> {
    return this.accounts.requestDeletion(caller.id);
  }

  @Get('admin/deletions')
  @Access('admin')
  list(@Query() query: SearchPageQuery): Promise<Page<User>> {
    return this.accounts.list({ status: 'deletion_requested' }, query);
  }
}
