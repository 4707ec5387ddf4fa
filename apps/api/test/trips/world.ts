import { setRates } from '../../../../testing/fares';
import { openRestaurant, orderFood, quoteFood } from '../../../../testing/food';
import { startServer } from '../../../../testing/server';
import { CUBAO, ORTIGAS, setGateway, takeStep } from '../../../../testing/trips';

export const FIVE_KM = { distanceM: 5000, durationS: 600 };

/**
 * One server for a file, on the round rates, with every route 5 km and 10 minutes. After each test
 * its drivers go offline and its orders are cancelled, so that the next test finds nobody about.
 */
export function useWorld(options = {}) {
  const world = { server: undefined, admin: undefined };
  beforeAll(async () => {
    world.server = await startServer(options);
    world.admin = await world.server.user('admin');
    await setRates(world.admin);
  });
  beforeEach(async () => {
    world.server.fixRoute(FIVE_KM);
    await setGateway(world.admin, 'approve');
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await world.server.db.collection('drivers').updateMany({}, { $set: { online: false } });
    const { body } = await world.admin.get('/admin/orders?limit=100');
    for (const { id } of body.items) {
      await world.admin.post(`/admin/orders/${id}/cancel`, { reason: 'The test is over.' });
    }
  });
  afterAll(() => world.server.stop());
  return world;
}

export const statusesOf = (order) => order.timeline.map(({ status }) => status);

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** An open store with one dish at ₱85.50, ordered three at a time. */
export async function openKitchen(server) {
  const partner = await openRestaurant(server, { at: CUBAO, dishes: { Adobo: 8550 } });
  const [dish] = partner.items;
  const lines = [{ menuItemId: dish.id, qty: 3 }];
  async function cook(placed) {
    await takeStep(partner, placed, 'accept').expect(200);
    return (await takeStep(partner, placed, 'ready').expect(200)).body;
  }
  return {
    partner,
    dish,
    cook,
    quote: (customer, dropoff = ORTIGAS) => quoteFood(customer, partner, lines, dropoff),
    order: (customer, choices = {}) => orderFood(customer, partner, { lines, ...choices }),
  };
}
