import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { LocalGateway } from './local-gateway';
import { PaymentGateway } from './payment-gateway';
import { PaymentsController } from './payments.controller';
import { PaymentsService } from './payments.service';
import { ChargeRecord, ChargeSchema } from './schemas/charge.schema';
import { GatewaySetting, GatewaySettingSchema } from './schemas/gateway-setting.schema';
import { HoldRecord, HoldSchema } from './schemas/hold.schema';

@Module({
  imports: [
    MongooseModule.forFeature([
      { name: ChargeRecord.name, schema: ChargeSchema },
      { name: GatewaySetting.name, schema: GatewaySettingSchema },
      { name: HoldRecord.name, schema: HoldSchema },
    ]),
  ],
  controllers: [PaymentsController],
  providers: [
    LocalGateway,
    PaymentsService,
    { provide: PaymentGateway, useExisting: LocalGateway },
  ],
  exports: [PaymentsService],
})
export class PaymentsModule {}
