import { LIMITS } from '@frp/core';
import fc from 'fast-check';
import { cartReducer, linesSet } from './cart';

const additions = fc.record({
  restaurant: fc.constantFrom('A', 'B'),
  dish: fc.nat(3),
  qty: fc.constantFrom(0, 0, 1, 2, 99, 100),
});

test('a cart always holds one restaurant’s dishes, each once and in a quantity the server takes', () => {
  fc.assert(
    fc.property(fc.array(additions, { maxLength: 30 }), (taps) => {
      let cart = cartReducer(undefined, { type: 'start' });
      for (const { restaurant: id, dish, qty } of taps) {
        const line = { menuItemId: `${id}${dish}`, name: 'Dish', priceCentavos: 100, qty };
        cart = cartReducer(cart, linesSet({ restaurant: { id, name: id }, lines: [line] }));

        const ids = cart.lines.map(({ menuItemId }) => menuItemId);
        expect(cart.restaurant?.id).toBe(ids.length > 0 ? id : undefined);
        expect([...new Set(ids.filter((held) => held.startsWith(id)))]).toEqual(ids);
        const kept = cart.lines.find(({ menuItemId }) => menuItemId === line.menuItemId);
        expect(kept?.qty).toBe(Math.min(qty, LIMITS.itemMaxQty) || undefined);
      }
    }),
    { seed: 6, numRuns: 200 },
  );
});
