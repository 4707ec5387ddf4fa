import type { Menu } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

/** A whole menu is one record, so it is read, and changed, all at once. */
@Schema({ collection: 'menus', versionKey: false })
export class MenuRecord {
  /** The restaurant's id. */
  @Prop() _id!: string;
  /** New with each write. Not a count, which a write undone by a failover could repeat. */
  @Prop({ required: true }) edition!: string;
  @Prop({ type: Object }) menu!: Menu;
}

export const MenuSchema = SchemaFactory.createForClass(MenuRecord);
