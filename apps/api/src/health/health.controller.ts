import { Controller, Get } from '@nestjs/common';
import { InjectConnection } from '@nestjs/mongoose';
import { Connection } from 'mongoose';
import { Public } from '../common/access';
import { Lease } from '../common/lease';

@Controller('health')
export class HealthController {
  // Every phone asks this to learn whether it is online, so they share one ping.
  private readonly ping = new Lease(() => this.connection.getClient().db().command({ ping: 1 }));

  constructor(@InjectConnection() private readonly connection: Connection) {}

  @Get()
  @Public()
  async check(): Promise<{ status: 'ok' }> {
    await this.ping.get();
    return { status: 'ok' };
  }
}
