import { LIMITS } from '@frp/core';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model, mongo } from 'mongoose';
import { ChangeFeed } from '../common/change-feed';
import { Clock } from '../common/clock';
import { DriverMap } from './driver-map';
import { DriverRecord } from './schemas/driver.schema';
import { PingBatch } from './schemas/ping-batch.schema';

/** Keeps the driver map in step with what every server writes. */
@Injectable()
export class DriverFeeds implements OnModuleInit, OnModuleDestroy {
  private readonly records: ChangeFeed<DriverRecord>;
  private readonly pings: ChangeFeed<PingBatch>;

  constructor(
    @InjectModel(DriverRecord.name) drivers: Model<DriverRecord>,
    @InjectModel(PingBatch.name) batches: Model<PingBatch>,
    private readonly map: DriverMap,
    clock: Clock,
  ) {
    this.records = new ChangeFeed(drivers, {
      load: async () => map.replaceAll(await drivers.find().readConcern('majority').lean()),
      apply: (change) => this.followRecord(change),
    });
    this.pings = new ChangeFeed(batches, {
      load: async () => {
        const fresh = { storedAt: { $gt: clock.after(-LIMITS.positionFreshS) } };
        for await (const batch of batches.find(fresh).lean()) this.followPings(batch);
      },
      apply: (change) => {
        if (change.operationType === 'insert') this.followPings(change.fullDocument);
      },
    });
  }

  async onModuleInit(): Promise<void> {
    await this.records.start();
    await this.pings.start();
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all([this.records.stop(), this.pings.stop()]);
  }

  private followPings({ pings }: PingBatch): void {
    for (const ping of pings) this.map.move(ping.driverId, ping);
  }

  private followRecord(change: mongo.ChangeStreamDocument<DriverRecord>): void {
    if (change.operationType === 'insert') this.map.put(change.fullDocument);
    if (change.operationType === 'delete') this.map.remove(change.documentKey._id);
    if (change.operationType !== 'update') return;
    const known = this.map.recordOf(change.documentKey._id);
    if (known) this.map.put({ ...known, ...change.updateDescription.updatedFields });
  }
}
