import { LIMITS } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import { Batches } from '../common/batches';
import { Clock } from '../common/clock';
import { nativeCollection } from '../common/native-collection';
import { sortKey } from '../common/sort-key';
import { DriverMap } from './driver-map';
import { DriverRecord } from './schemas/driver.schema';
import { PingBatch, type Ping } from './schemas/ping-batch.schema';

const BETWEEN_WRITES_MS = 15;
/** So that a fleet which went online together does not fall due together. */
const RECORDS_PER_WRITE = 10;

/**
 * Stores pings. Updating a record for each would take a core of the database for 10,000 drivers,
 * so they go in short-lived batches, and a driver's record is updated about once a minute.
 */
@Injectable()
export class PositionLog {
  private readonly writes = new Batches<Ping>((pings) => this.write(pings), BETWEEN_WRITES_MS);

  constructor(
    @InjectModel(PingBatch.name) private readonly batches: Model<PingBatch>,
    @InjectModel(DriverRecord.name) private readonly drivers: Model<DriverRecord>,
    private readonly map: DriverMap,
    private readonly clock: Clock,
  ) {}

  /** Settles once the ping is stored. One from a driver with no record, or an erased one, is not. */
  async append(ping: Ping): Promise<void> {
    if (this.map.recordOf(ping.driverId)) await this.writes.add(ping);
  }

  async erase(driverId: string): Promise<void> {
    await this.batches.updateMany(
      { 'pings.driverId': driverId },
      { $pull: { pings: { driverId } } },
    );
  }

  private async write(pings: Ping[]): Promise<void> {
    const storedAt = this.clock.now();
    await Promise.all([
      nativeCollection(this.batches).insertOne({ _id: sortKey(storedAt), storedAt, pings }),
      this.updateRecords(
        pings.filter((ping) => this.outdatesRecord(ping)).slice(0, RECORDS_PER_WRITE),
      ),
    ]);
    for (const ping of pings) this.map.move(ping.driverId, ping);
  }

  private outdatesRecord({ driverId, at }: Ping): boolean {
    const recordedAt = this.map.recordOf(driverId)?.position?.at.getTime() ?? 0;
    return at.getTime() - recordedAt >= LIMITS.positionFreshS * 1000;
  }

  private async updateRecords(pings: Ping[]): Promise<void> {
    const writes = pings.map(({ driverId, ...position }) => ({
      updateOne: {
        filter: { _id: driverId, 'position.at': { $not: { $gt: position.at } } },
        update: { $set: { position } },
      },
    }));
    if (writes.length > 0)
      await nativeCollection(this.drivers).bulkWrite(writes, { ordered: false });
  }
}
