import { straightLineM } from '@frp/core';
import fc from 'fast-check';
import { nearby } from './nearby';

const HERE = { lat: 14.6, lng: 121 };
const NOON = { day: 1, hour: 12, minute: 0 };

// A coarse grid, so that many stores tie for distance.
const offsets = fc.integer({ min: -8, max: 8 }).map((steps) => steps / 100);
const towns = fc
  .array(fc.tuple(offsets, offsets, fc.boolean(), fc.nat(5)), { maxLength: 80, size: 'max' })
  .map((rows) =>
    rows.map(([north, east, open, approval], index) => ({
      id: String((index * 37) % 101).padStart(24, '0'),
      lat: HERE.lat + north,
      lng: HERE.lng + east,
      open,
      approved: approval > 0,
      hours: [{ day: 1, from: '08:00', to: '17:00' }],
    })),
  );

it('pages through exactly what sorting every store in range would give', () => {
  fc.assert(
    fc.property(towns, fc.integer({ min: 1, max: 25 }), (stores, limit) => {
      const expected = stores
        .map((store) => ({ ...store, openNow: store.open, distanceM: straightLineM(HERE, store) }))
        .filter(({ approved, distanceM }) => approved && distanceM <= 7000)
        .sort((a, b) => b.open - a.open || a.distanceM - b.distanceM || a.id.localeCompare(b.id));

      const listings = stores.map((store) => ({ store, searchName: '' }));
      const paged = [];
      let cursor;
      do {
        const page = nearby(listings, { ...HERE, limit, cursor }, NOON);
        paged.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(paged).toEqual(expected);
    }),
    { seed: 6, numRuns: 300 },
  );
});
