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
import { nativeCollection } from '../common/native-collection';
import { DRIVER_LEFT, toDriverPosition } from './driver-events';
import { DriverMap } from './driver-map';
import { DriverRecord, type Position } from './schemas/driver.schema';

const toDriver = ({
  _id,
  vehicleType,
  plate,
  approved,
  online,
  position,
}: DriverRecord): Driver => ({
  userId: _id,
  vehicleType,
  plate,
  approved,
  online,
  lat: position?.lat ?? null,
  lng: position?.lng ?? null,
  lastSeen: position?.at.toISOString() ?? null,
});

@Injectable()
export class DriversService {
  constructor(
    @InjectModel(DriverRecord.name) private readonly model: Model<DriverRecord>,
    private readonly accounts: AccountsService,
    private readonly map: DriverMap,
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {}

  async get(userId: string): Promise<Driver> {
    const driver = await this.model.findById(userId).lean();
    return toDriver(driver ?? (await this.save(await this.accounts.get(userId))));
  }

  async setOnline(userId: string, { online, lat, lng }: OnlinePayload): Promise<Driver> {
    const position = this.positionFrom(lat, lng);
    const user = await this.accounts.get(userId);
    if (online && user.status !== 'active') throw new Failure('not_approved');
    return toDriver(await this.save(user, { online, ...(position && { position }) }));
  }

  async lastPosition(userId: string): Promise<DriverPosition | undefined> {
    const driver = await this.model.findById(userId, 'position').lean();
    return driver?.position && toDriverPosition(driver.position);
  }

  /** One write for many drivers. A position never replaces a later one. */
  async savePositions(positions: Map<string, Position>): Promise<void> {
    const writes = [...positions].map(([_id, position]) => ({
      updateOne: {
        filter: { _id, 'position.at': { $not: { $gt: position.at } } },
        update: { $set: { position } },
      },
    }));
    await nativeCollection(this.model).bulkWrite(writes, { ordered: false });
  }

  @OnAccountChanged()
  async followAccount(user: User): Promise<void> {
    if (user.role === 'driver' && !user.erasedAt) await this.save(user);
  }

  async erase(userId: string): Promise<void> {
    await this.model.deleteOne({ _id: userId });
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
    this.map.put(driver);
    if (!driver.online) await this.events.emitAsync(DRIVER_LEFT, user.id);
    return driver;
  }
}
