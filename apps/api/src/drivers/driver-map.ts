import { LIMITS, type LatLng, type VehicleType } from '@frp/core';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { InjectModel } from '@nestjs/mongoose';
import type { Model, mongo } from 'mongoose';
import { ChangeFeed } from '../common/change-feed';
import { Clock } from '../common/clock';
import { DRIVER_MOVED, type DriverMoved } from './driver-events';
import { PositionGrid, type Nearest } from './position-grid';
import { DriverRecord, type Position } from './schemas/driver.schema';

/**
 * This server's picture of where the free drivers are, kept from the database. It only suggests:
 * the orders' unique index decides who gets an offer.
 */
@Injectable()
export class DriverMap implements OnModuleInit, OnModuleDestroy {
  private readonly drivers = new Map<string, DriverRecord>();
  private readonly engaged = new Set<string>();
  private readonly free: Record<VehicleType, PositionGrid<Position>> = {
    motorbike: new PositionGrid(),
    car: new PositionGrid(),
  };
  private readonly feed: ChangeFeed<DriverRecord>;

  constructor(
    @InjectModel(DriverRecord.name) private readonly model: Model<DriverRecord>,
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {
    this.feed = new ChangeFeed(model, {
      load: () => this.load(),
      apply: (change) => this.apply(change),
    });
  }

  onModuleInit(): Promise<void> {
    return this.feed.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.feed.stop();
  }

  /** The nearest driver in range who is online, approved, free and lately heard from. */
  nearest(
    to: LatLng,
    vehicleType: VehicleType,
    passOver?: (driverId: string) => boolean,
  ): Nearest<Position> | undefined {
    const grid = this.free[vehicleType];
    const staleAt = this.clock.after(-LIMITS.positionFreshS).getTime();
    return grid.nearest(to, LIMITS.driverRangeM, (id, { at }) => {
      if (at.getTime() > staleAt) return !passOver?.(id);
      // The driver's next ping puts them back.
      grid.delete(id);
      return false;
    });
  }

  positionOf(driverId: string): Position | undefined {
    return this.drivers.get(driverId)?.position;
  }

  /** An engaged driver has a job or an open offer. */
  setEngaged(driverId: string, engaged: boolean): void {
    if (engaged) this.engaged.add(driverId);
    else this.engaged.delete(driverId);
    this.place(driverId);
  }

  /** Shows this server's own write at once, ahead of the change stream. */
  put(driver: DriverRecord): void {
    const known = this.drivers.get(driver._id);
    if (known && known.vehicleType !== driver.vehicleType) {
      this.free[known.vehicleType].delete(driver._id);
    }
    this.drivers.set(driver._id, driver);
    this.place(driver._id);
  }

  private place(id: string): void {
    const driver = this.drivers.get(id);
    if (!driver) return;
    const grid = this.free[driver.vehicleType];
    const isFree = driver.online && driver.approved && !this.engaged.has(id);
    if (isFree && driver.position) grid.set(id, driver.position);
    else grid.delete(id);
  }

  private remove(id: string): void {
    const driver = this.drivers.get(id);
    if (driver) this.free[driver.vehicleType].delete(id);
    this.drivers.delete(id);
  }

  private async load(): Promise<void> {
    const drivers = await this.model.find().readConcern('majority').lean();
    for (const id of this.drivers.keys()) this.remove(id);
    for (const driver of drivers) this.put(driver);
  }

  private apply(change: mongo.ChangeStreamDocument<DriverRecord>): void {
    if (change.operationType === 'insert') this.put(change.fullDocument);
    if (change.operationType === 'delete') this.remove(change.documentKey._id);
    if (change.operationType !== 'update') return;

    const driverId = change.documentKey._id;
    const known = this.drivers.get(driverId);
    const fields = change.updateDescription.updatedFields;
    if (known) this.put({ ...known, ...fields });
    if (fields?.position) {
      this.events.emit(DRIVER_MOVED, { driverId, position: fields.position } satisfies DriverMoved);
    }
  }
}
