import { LIMITS, type Page, type PageQuery } from '@frp/core';
import escapeRegExp from 'escape-string-regexp';
import { Types } from 'mongoose';

/** The filter for rows older than the cursor. Sort by `{_id: -1}`. */
export const olderThan = ({ cursor }: PageQuery): { _id?: { $lt: Types.ObjectId } } =>
  cursor ? { _id: { $lt: new Types.ObjectId(cursor) } } : {};

/** How many rows to read: the one past the page tells whether there is another page. */
export const rowsToRead = ({ limit = LIMITS.pageSize }: { limit?: number }): number => limit + 1;

export function pageOf<Row extends { _id: { toString(): string } }, Item>(
  rows: Row[],
  { limit = LIMITS.pageSize }: { limit?: number },
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last?._id.toString() };
}

/** Matches any text that holds `typed`, taken literally. */
export const containing = (typed: string): RegExp => new RegExp(escapeRegExp(typed), 'i');
