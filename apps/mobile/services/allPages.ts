import { LIMITS, type Page } from '@frp/core';
import { api } from './api';

/** A whole list, for those that are short by nature and must be seen complete. */
export async function allPages<T>(path: string, signal: AbortSignal, filter = {}): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const params = { ...filter, cursor, limit: LIMITS.pageMaxSize };
    const page: Page<T> = await api.get(path, { params, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
