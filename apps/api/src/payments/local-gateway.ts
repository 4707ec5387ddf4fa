import type { GatewayMode } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import { PaymentGateway } from './payment-gateway';
import { ChargeRecord, type Movement } from './schemas/charge.schema';
import { GatewaySetting } from './schemas/gateway-setting.schema';

const SETTING_ID = 'local';

/** Moves no money, so it declines until an administrator tells it to approve. */
@Injectable()
export class LocalGateway extends PaymentGateway {
  constructor(
    @InjectModel(ChargeRecord.name) private readonly charges: Model<ChargeRecord>,
    @InjectModel(GatewaySetting.name) private readonly settings: Model<GatewaySetting>,
  ) {
    super();
  }

  async mode(): Promise<GatewayMode> {
    return (await this.settings.findById(SETTING_ID).lean())?.mode ?? 'decline';
  }

  async setMode(mode: GatewayMode): Promise<void> {
    await this.settings.updateOne({ _id: SETTING_ID }, { mode }, { upsert: true });
  }

  async authorise(orderId: string, centavos: number): Promise<boolean> {
    const charge = await this.charges.findById(orderId).lean();
    if (charge && charge.state !== 'authorised') return false;
    if ((charge?.heldCentavos ?? -1) < centavos && (await this.mode()) === 'decline') return false;
    const movements: Movement[] = [{ kind: 'authorised', centavos }];
    await this.charges.updateOne(
      { _id: orderId },
      { $setOnInsert: { state: 'authorised', movements }, $max: { heldCentavos: centavos } },
      { upsert: true },
    );
    return true;
  }

  async capture(orderId: string, centavos: number): Promise<boolean> {
    await this.close(orderId, { kind: 'captured', centavos });
    return (await this.charges.exists({ _id: orderId, state: 'captured' })) !== null;
  }

  async release(orderId: string): Promise<void> {
    await this.close(orderId, { kind: 'released', centavos: 0 });
  }

  private async close(orderId: string, movement: Movement): Promise<void> {
    await this.charges.updateOne(
      { _id: orderId, state: 'authorised', heldCentavos: { $gte: movement.centavos } },
      { $set: { state: movement.kind }, $push: { movements: movement } },
    );
  }
}
