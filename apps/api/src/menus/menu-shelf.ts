import { randomUUID } from 'node:crypto';
import type { Menu } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { LRUCache } from 'lru-cache';
import { Model } from 'mongoose';
import { isDuplicateKey } from '../common/faults';
import { MenuRecord } from './schemas/menu.schema';

const KEPT_JSON_BYTES = 32 * 1024 * 1024;

export interface Edition {
  edition: string;
  menu: Menu;
  json: Buffer;
}

const editionOf = ({ edition, menu }: Omit<MenuRecord, '_id'>): Edition => ({
  edition,
  menu,
  json: Buffer.from(JSON.stringify(menu)),
});

const UNWRITTEN = editionOf({ edition: 'unwritten', menu: { categories: [], items: [] } });

@Injectable()
export class MenuShelf {
  private readonly kept = new LRUCache<string, Edition>({
    maxSize: KEPT_JSON_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  constructor(@InjectModel(MenuRecord.name) private readonly records: Model<MenuRecord>) {}

  /** Asks the database every time, but is sent the menu only when the kept copy is out of date. */
  async read(restaurantId: string): Promise<Edition> {
    const kept = this.kept.get(restaurantId) ?? UNWRITTEN;
    const newer = await this.records
      .findOne({ _id: restaurantId, edition: { $ne: kept.edition } })
      .lean();
    if (!newer) return kept;
    const current = editionOf(newer);
    this.kept.set(restaurantId, current);
    return current;
  }

  /** Saves what `change` does to a copy of the menu, starting over if another write came first. */
  async edit<T>(restaurantId: string, change: (menu: Menu) => T): Promise<T> {
    for (;;) {
      const { edition, menu: original } = await this.read(restaurantId);
      const menu = structuredClone(original);
      const result = change(menu);
      try {
        await this.records.updateOne(
          { _id: restaurantId, edition },
          { edition: randomUUID(), menu },
          { upsert: true },
        );
        return result;
      } catch (error) {
        if (!isDuplicateKey(error)) throw error;
      }
    }
  }
}
