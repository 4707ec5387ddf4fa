import { LIMITS, type LatLng, type VehicleType } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { Clock } from '../common/clock';
import { DRIVER_MOVED, type DriverMoved } from './driver-events';
import { PositionGrid, type Nearest } from './position-grid';
import type { DriverRecord, Position } from './schemas/driver.schema';

/**
 * This server's picture of where the drivers are, kept from the database. It only suggests: the
 * orders' unique index decides who gets an offer.
 */
@Injectable()
export class DriverMap {
  private readonly records = new Map<string, DriverRecord>();
  private readonly positions = new Map<string, Position>();
  private readonly engaged = new Set<string>();
  private readonly free: Record<VehicleType, PositionGrid<Position>> = {
    motorbike: new PositionGrid(),
    car: new PositionGrid(),
  };

  constructor(
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {}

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

  recordOf(driverId: string): DriverRecord | undefined {
    return this.records.get(driverId);
  }

  positionOf(driverId: string): Position | undefined {
    return this.positions.get(driverId);
  }

  /** An engaged driver has a job or an open offer. */
  setEngaged(driverId: string, engaged: boolean): void {
    if (engaged) this.engaged.add(driverId);
    else this.engaged.delete(driverId);
    this.place(driverId);
  }

  /** A position never replaces a later one, so it may come twice, or late, without harm. */
  move(driverId: string, position: Position): void {
    const known = this.positions.get(driverId);
    if (!this.records.has(driverId) || (known && known.at.getTime() >= position.at.getTime()))
      return;
    this.positions.set(driverId, position);
    this.place(driverId);
    this.events.emit(DRIVER_MOVED, { driverId, position } satisfies DriverMoved);
  }

  put(driver: DriverRecord): void {
    this.lift(driver._id);
    this.records.set(driver._id, driver);
    if (driver.position) this.move(driver._id, driver.position);
    this.place(driver._id);
  }

  remove(driverId: string): void {
    this.lift(driverId);
    this.records.delete(driverId);
    this.positions.delete(driverId);
  }

  replaceAll(drivers: DriverRecord[]): void {
    const kept = new Set(drivers.map(({ _id }) => _id));
    for (const id of this.records.keys()) if (!kept.has(id)) this.remove(id);
    for (const driver of drivers) this.put(driver);
  }

  private place(id: string): void {
    const [driver, position] = [this.records.get(id), this.positions.get(id)];
    const isFree = driver?.online && driver.approved && !this.engaged.has(id);
    if (isFree && position) this.free[driver.vehicleType].set(id, position);
    else this.lift(id);
  }

  private lift(id: string): void {
    for (const grid of Object.values(this.free)) grid.delete(id);
  }
}
