import {
  INPUT_WORDS,
  isPosition,
  ORDER_WORDS,
  type Driver,
  type DriverPosition,
  type OnlinePayload,
  type User,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import { OnAccountChanged } from '../accounts/account-events';
import { AccountsService } from '../accounts/accounts.service';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { DRIVER_LEFT, toDriverPosition } from './driver-events';
import { DriverMap } from './driver-map';
import { PositionLog } from './position-log';
import { DriverRecord, type Position } from './schemas/driver.schema';

@Injectable()
export class DriversService {
  constructor(
    @InjectModel(DriverRecord.name) private readonly model: Model<DriverRecord>,
    private readonly accounts: AccountsService,
    private readonly map: DriverMap,
    private readonly log: PositionLog,
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {}

  async get(userId: string): Promise<Driver> {
    const driver = await this.model.findById(userId).lean();
    return this.toDriver(driver ?? (await this.save(await this.accounts.get(userId))));
  }

  async setOnline(userId: string, { online, lat, lng }: OnlinePayload): Promise<Driver> {
    const position = this.positionFrom(lat, lng);
    const user = await this.accounts.get(userId);
    if (online && user.status !== 'active') throw new Failure('not_approved');
    return this.toDriver(await this.save(user, { online, ...(position && { position }) }));
  }

  lastPosition(userId: string): DriverPosition | undefined {
    const position = this.map.positionOf(userId);
    return position && toDriverPosition(position);
  }

  @OnAccountChanged()
  async followAccount(user: User): Promise<void> {
    if (user.role === 'driver' && !user.erasedAt) await this.save(user);
  }

  async erase(userId: string): Promise<void> {
    await this.model.deleteOne({ _id: userId });
    this.map.remove(userId);
    await this.log.erase(userId);
  }

  private toDriver({ _id: userId, vehicleType, plate, approved, online }: DriverRecord): Driver {
    const { lat = null, lng = null, at: lastSeen = null } = this.lastPosition(userId) ?? {};
    return { userId, vehicleType, plate, approved, online, lat, lng, lastSeen };
  }

  private positionFrom(lat?: number, lng?: number): Position | undefined {
    if (lat === undefined && lng === undefined) return undefined;
    if (lat === undefined || lng === undefined) {
      throw Failure.onField(
        'invalid',
        lat === undefined ? 'lat' : 'lng',
        ORDER_WORDS.positionNeeded,
      );
    }
    if (!isPosition({ lat, lng })) throw Failure.onField('invalid', 'lat', INPUT_WORDS.notPosition);
    return { lat, lng, heading: 0, at: this.clock.now() };
  }

  private async save(user: User, fields: Partial<DriverRecord> = {}): Promise<DriverRecord> {
    const approved = user.status === 'active';
    const { vehicleType, plate } = user;
    const $set = { vehicleType, plate, approved, ...fields, ...(!approved && { online: false }) };
    const driver = await this.model
      .findByIdAndUpdate(user.id, { $set }, { upsert: true, new: true })
      .lean();
    // Ahead of the change stream, so that this server's next answer already reflects it.
    this.map.put(driver);
    if (!driver.online) await this.events.emitAsync(DRIVER_LEFT, user.id);
    return driver;
  }
}
