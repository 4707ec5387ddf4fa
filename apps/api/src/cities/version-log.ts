import { LIMITS, NO_VERSION, type ChangesQuery, type Page } from '@frp/core';
import { Schema, type Model } from 'mongoose';
import type { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { isDuplicateKey } from '../common/faults';
import { Lease } from '../common/lease';
import { rowsToRead } from '../common/paging';

export interface Version<T> {
  key: string;
  version: number;
  value: T;
  at: Date;
  /** The administrator's id, or null for what the server starts with. */
  by: string | null;
}

export interface Step<T> extends Version<T> {
  before: T | null;
}

export interface Edit<T> {
  by: string;
  /** The version that the editor read. Without it the edit goes on top of whatever is there. */
  expected?: number;
  value: (before?: T) => T;
}

export const versionSchema = (collection: string): Schema =>
  new Schema(
    {
      key: { type: String, required: true },
      version: { type: Number, required: true },
      value: { type: Schema.Types.Mixed, required: true },
      at: { type: Date, required: true },
      by: { type: String, default: null },
    },
    { collection, versionKey: false },
  ).index({ key: 1, version: -1 }, { unique: true });

/**
 * Settings kept as a row per version, never updated. One insert is both the change and its
 * record, and the unique index lets only one of two rival edits become the next version.
 */
export class VersionLog<T, View> {
  private readonly lease = new Lease(() => this.readLatest());
  private known = new Map<string, { version: number; view: View }>();

  constructor(
    private readonly rows: Model<Version<T>>,
    private readonly clock: Clock,
    private readonly toView: (row: Version<T>) => View,
  ) {}

  /** The latest version of every key, from memory. Callers share these and must not change them. */
  latest(): Promise<ReadonlyMap<string, { view: View }>> {
    return this.lease.get();
  }

  /** Gives `key` its first version, unless an earlier start or another server has. */
  async seed(key: string, value: T): Promise<void> {
    await this.insert({ key, version: NO_VERSION + 1, value, at: this.clock.now(), by: null });
  }

  async save(key: string, edit: Edit<T>): Promise<View> {
    const row = await this.append(key, edit);
    // A refusal waits too, so that the loser's next read shows the edit that won.
    await Lease.outlast();
    if (!row) throw new Failure('stale_version');
    return this.toView(row);
  }

  /** Newest first. `omit` names a part of the value that is too large to read for a list. */
  async history(key: string, query: ChangesQuery, omit?: keyof T & string): Promise<Page<Step<T>>> {
    const { cursor, limit = LIMITS.pageSize } = query;
    const rows = await this.rows
      .find({ key, ...(cursor !== undefined && { version: { $lt: cursor } }) })
      .select(omit ? `-value.${omit}` : '')
      .sort({ version: -1 })
      .limit(rowsToRead(query))
      .lean<Version<T>[]>();
    return {
      items: rows.slice(0, limit).map((row, n) => ({ ...row, before: rows[n + 1]?.value ?? null })),
      nextCursor: rows.length > limit ? String(rows[limit - 1]?.version) : undefined,
    };
  }

  private async append(key: string, { by, expected, value }: Edit<T>): Promise<Version<T> | null> {
    for (;;) {
      const last = await this.rows.findOne({ key }).sort({ version: -1 }).lean<Version<T>>();
      const current = last?.version ?? NO_VERSION;
      if (expected !== undefined && expected !== current) return null;
      const row = {
        key,
        version: current + 1,
        value: value(last?.value),
        at: this.clock.now(),
        by,
      };
      if (await this.insert(row)) return row;
    }
  }

  private async insert(row: Version<T>): Promise<boolean> {
    try {
      // Mongoose would otherwise copy and walk every corner of an outline several times over.
      await this.rows.collection.insertOne({ ...row });
      return true;
    } catch (error) {
      if (isDuplicateKey(error)) return false;
      throw error;
    }
  }

  /** Reads version numbers from the index alone, and whole rows only where those have moved. */
  private async readLatest(): Promise<ReadonlyMap<string, { view: View }>> {
    const heads = await this.rows.aggregate<{ _id: string; version: number }>([
      { $sort: { key: 1, version: -1 } },
      { $group: { _id: '$key', version: { $first: '$version' } } },
    ]);
    const known = this.known;
    const moved = heads
      .filter(({ _id, version }) => known.get(_id)?.version !== version)
      .map(({ _id, version }) => ({ key: _id, version }));
    if (moved.length === 0) return known;

    const latest = new Map(known);
    for (const row of await this.rows.find({ $or: moved }).lean<Version<T>[]>()) {
      latest.set(row.key, { version: row.version, view: this.toView(row) });
    }
    this.known = latest;
    return latest;
  }
}
