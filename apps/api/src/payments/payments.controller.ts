import { GatewayPayload } from '@frp/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access } from '../common/access';
import { LocalGateway } from './local-gateway';

@Controller('admin/payment-gateway')
export class PaymentsController {
  constructor(private readonly gateway: LocalGateway) {}

  @Get()
  @Access('admin')
  async get(): Promise<GatewayPayload> {
    return { mode: await this.gateway.mode() };
  }

  @Put()
  @Access('admin')
  async set(@Body() { mode }: GatewayPayload): Promise<GatewayPayload> {
    await this.gateway.setMode(mode);
    return { mode };
  }
}
