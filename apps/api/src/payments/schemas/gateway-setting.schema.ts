import type { GatewayMode } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

@Schema({ collection: 'gatewaysettings', versionKey: false })
export class GatewaySetting {
  @Prop(String) _id!: string;
  @Prop(String) mode!: GatewayMode;
}

export const GatewaySettingSchema = SchemaFactory.createForClass(GatewaySetting);
