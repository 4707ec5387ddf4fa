import { straightLineM } from '@frp/core';
import fc from 'fast-check';
import { PositionGrid } from './position-grid';

const around = (middle) => fc.integer({ min: -8000, max: 8000 }).map((n) => middle + n / 100_000);
const spot = fc.record({ lat: around(14.6), lng: around(121) });
const moves = fc.array(fc.tuple(fc.integer({ min: 0, max: 30 }), fc.option(spot)), {
  maxLength: 80,
  size: 'max',
});

test('after any moves and removals, the nearest found is the nearest there is', () => {
  const agreesWithAScan = (history, target) => {
    const [grid, places] = [new PositionGrid(), new Map()];
    for (const [n, position] of history) {
      for (const store of [grid, places]) {
        if (position) store.set(String(n), position);
        else store.delete(String(n));
      }
    }
    const suits = (id) => Number(id) % 5 !== 0;
    const [shortest] = [...places]
      .filter(([id]) => suits(id))
      .map(([, position]) => straightLineM(target, position))
      .filter((metres) => metres <= 5000)
      .sort((a, b) => a - b);
    expect(grid.nearest(target, 5000, suits)?.distanceM).toBe(shortest);
  };
  fc.assert(fc.property(moves, spot, agreesWithAScan), { seed: 5, numRuns: 1000 });
});
