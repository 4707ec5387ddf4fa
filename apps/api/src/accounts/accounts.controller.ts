import {
  AddressChangePayload,
  AddressPayload,
  ProfilePayload,
  type Address,
  type Page,
  type User,
} from '@frp/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { AccountsService } from './accounts.service';
import { AddressesService } from './addresses.service';

@Controller('me')
@Access()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly addresses: AddressesService,
  ) {}

  @Get()
  read(@Caller() caller: Principal): Promise<User> {
    return this.accounts.get(caller.id);
  }

  @Patch()
  update(@Caller() caller: Principal, @Body() profile: ProfilePayload): Promise<User> {
    return this.accounts.updateProfile(caller.id, profile);
  }

  @Get('addresses')
  async listAddresses(@Caller() caller: Principal): Promise<Page<Address>> {
    return { items: await this.addresses.list(caller.id) };
  }

  @Post('addresses')
  addAddress(@Caller() caller: Principal, @Body() address: AddressPayload): Promise<Address> {
    return this.addresses.add(caller.id, address);
  }

  @Patch('addresses/:id')
  changeAddress(
    @Caller() caller: Principal,
    @Param('id', IdPipe) id: string,
    @Body() changes: AddressChangePayload,
  ): Promise<Address> {
    return this.addresses.change(caller.id, id, changes);
  }

  @Delete('addresses/:id')
  @HttpCode(204)
  removeAddress(@Caller() caller: Principal, @Param('id', IdPipe) id: string): Promise<void> {
    return this.addresses.remove(caller.id, id);
  }
}
