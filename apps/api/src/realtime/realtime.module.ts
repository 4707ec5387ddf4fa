import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ChatModule } from '../chat/chat.module';
import { DispatchModule } from '../dispatch/dispatch.module';
import { OrdersModule } from '../orders/orders.module';
import { TrackingModule } from '../tracking/tracking.module';
import { Announcer } from './announcer';
import { Connections } from './connections';
import { RealtimeGateway } from './realtime.gateway';

@Module({
  imports: [AuthModule, ChatModule, DispatchModule, OrdersModule, TrackingModule],
  providers: [Announcer, Connections, RealtimeGateway],
})
export class RealtimeModule {}
