import { isOpenAt, LIMITS, straightLineM } from '@frp/core';
import type { NearbyRestaurant, Page, RestaurantsQuery, WallClock } from '@frp/core';
import { fold, type Listing, type Store } from './listing';

/** Added to a closed store's distance, so that one number puts it after every open one. */
const CLOSED = 100_000;
/** A little under the true figure, so that no store is wrongly ruled out by latitude. */
const METRES_PER_DEGREE = 111_000;

interface Position {
  rank: number;
  id: string;
}

const precedes = (a: Position, b: Position): boolean =>
  a.rank < b.rank || (a.rank === b.rank && a.id < b.id);

function readCursor(cursor = '0-'): Position {
  const [rank, id = ''] = cursor.split('-');
  return { rank: Number(rank), id };
}

/** One page of the approved stores in range: open ones by distance, then closed ones. */
export function nearby(
  listings: Iterable<Listing>,
  query: RestaurantsQuery,
  now: WallClock,
): Page<NearbyRestaurant> {
  const { limit = LIMITS.pageSize } = query;
  const words = fold(query.q ?? '').split(' ');
  const after = readCursor(query.cursor);
  const best: (Position & { store: Store })[] = [];

  for (const { store, searchName } of listings) {
    // Once a page and one more are in hand, only a nearer store can displace any of them.
    const reachM = Math.min(LIMITS.restaurantRangeM, best[limit]?.rank ?? Infinity);
    if (!store.approved || Math.abs(store.lat - query.lat) * METRES_PER_DEGREE > reachM + 1)
      continue;
    const distanceM = straightLineM(query, store);
    if (distanceM > reachM || !words.every((word) => searchName.includes(word))) continue;

    const found = { rank: distanceM + (isOpenAt(store, now) ? 0 : CLOSED), id: store.id, store };
    if (!precedes(after, found)) continue;
    best.splice(best.findLastIndex((other) => precedes(other, found)) + 1, 0, found);
    best.length = Math.min(best.length, limit + 1);
  }

  const last = best.length > limit ? best[limit - 1] : undefined;
  return {
    items: best
      .slice(0, limit)
      .map(({ store, rank }) => ({ ...store, openNow: rank < CLOSED, distanceM: rank % CLOSED })),
    nextCursor: last && `${last.rank}-${last.id}`,
  };
}
