import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model } from 'mongoose';
import { AccountsService } from '../accounts/accounts.service';
import { Lease } from '../common/lease';
import { fold, toStore, type Listing } from './listing';
import { RestaurantRecord } from './schemas/restaurant.schema';
import { RestaurantRevision } from './schemas/revision.schema';

/**
 * Every restaurant, in memory, and the only way to write one. Writes are numbered in the order
 * of their commits, so renewing the lease reads only what has changed since the last number seen.
 */
@Injectable()
export class RestaurantDirectory {
  private readonly listings = new Map<string, Listing>();
  private readonly lease = new Lease(() => this.catchUp());
  private seen = 0;

  constructor(
    @InjectModel(RestaurantRecord.name) private readonly records: Model<RestaurantRecord>,
    @InjectModel(RestaurantRevision.name) private readonly revisions: Model<RestaurantRevision>,
    private readonly accounts: AccountsService,
  ) {}

  all(): Promise<ReadonlyMap<string, Listing>> {
    return this.lease.get();
  }

  /** Changes an owner's store, with their present status. Gives the record as it was, if any. */
  async write(
    ownerId: string,
    changes: Partial<RestaurantRecord>,
    { upsert = false } = {},
  ): Promise<RestaurantRecord | null> {
    const before = await this.records.db.transaction(async (session) => {
      const { last: revision } = await this.revisions
        .findByIdAndUpdate('all', { $inc: { last: 1 } }, { session, upsert: true, new: true })
        .lean();
      // Read while holding the counter, so that the last write always carries the latest status.
      const { status: ownerStatus } = await this.accounts.get(ownerId);
      return this.records
        .findOneAndUpdate({ ownerId }, { ...changes, ownerStatus, revision }, { session, upsert })
        .lean();
    });
    if (before ?? upsert) await Lease.outlast();
    return before;
  }

  private async catchUp(): Promise<ReadonlyMap<string, Listing>> {
    const changed = await this.records
      .find({ revision: { $gt: this.seen } })
      .sort({ revision: 1 })
      .readConcern('majority')
      .lean();
    for (const record of changed) {
      // Two renewals may overlap.
      if (record.revision <= this.seen) continue;
      this.seen = record.revision;
      const store = toStore(record);
      if (record.erased) this.listings.delete(store.id);
      else this.listings.set(store.id, { store, searchName: fold(store.name) });
    }
    return this.listings;
  }
}
