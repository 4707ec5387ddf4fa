import { everyDay, openRestaurant, storeOf } from '../../../../testing/food';
import { startServer } from '../../../../testing/server';
import { CUBAO, northOf } from '../../../../testing/trips';

let server, customer, admin;

beforeEach(async () => {
  server = await startServer();
  [customer, admin] = await Promise.all([server.user(), server.user('admin')]);
});
afterEach(() => server.stop());

const near = `/restaurants?lat=${CUBAO.lat}&lng=${CUBAO.lng}`;
const listed = async (more = '', as = customer) =>
  (await as.get(near + more).expect(200)).body.items;
const names = async (more = '') => (await listed(more)).map(({ name }) => name);
const openAll = (...stores) => Promise.all(stores.map((store) => openRestaurant(server, store)));

describe('the restaurant list', () => {
  it('has open stores within 7 km by distance, then closed ones', async () => {
    await openAll(
      { name: 'At the edge', at: northOf(CUBAO, 7000) },
      { name: 'Past the edge', at: northOf(CUBAO, 7001) },
      { name: 'Switched off', at: northOf(CUBAO, 10), open: false },
      { name: 'No hours', at: northOf(CUBAO, 20), hours: [] },
      { name: 'Next door', at: CUBAO },
    );
    expect(await listed()).toMatchObject([
      { name: 'Next door', distanceM: 0, openNow: true },
      { name: 'At the edge', distanceM: 7000, openNow: true },
      { name: 'Switched off', distanceM: 10, openNow: false },
      { name: 'No hours', distanceM: 20, openNow: false },
    ]);
    const { body: first } = await customer.get(`${near}&limit=3`);
    expect(await names(`&cursor=${first.nextCursor}`)).toEqual(['No hours']);
  });

  it('searches without case, accents or word order, and takes search text as text', async () => {
    await openAll({ name: 'Niño’s Lugawan' }, { name: 'Ihaw (24/7)' });
    const found = (q) => names(`&q=${encodeURIComponent(q)}`);
    for (const q of ['NINOS', "lugaw niño's"]) expect(await found(q)).toEqual(['Niño’s Lugawan']);
    expect(await found('(')).toEqual(['Ihaw (24/7)']);
    for (const q of ['.*', '[a-z]', '\\', '{"$ne":1}']) expect(await found(q)).toEqual([]);
  });

  it.each([
    ['', 'lat'],
    ['?lat=999&lng=121', 'lat'],
    ['?lat=14&lng=east', 'lng'],
    ['?lat=14&lng=121&limit=5000', 'limit'],
    ['?lat=14&lng=121&cursor=next', 'cursor'],
    ['?lat=14&lng=121&q=a&q=b', 'q'],
  ])('refuses %j, naming %s', async (query, field) => {
    const { body } = await customer.get(`/restaurants${query}`).expect(422);
    expect(body.fields).toHaveProperty([field]);
  });
});

describe('opening hours', () => {
  const openAt = async (time) => {
    server.clock.set(time);
    return (await listed())[0].openNow;
  };

  it('follow Manila’s clock, not UTC or Dubai’s', async () => {
    await openAll({ hours: everyDay('08:00', '17:00') });
    expect(await openAt('2027-01-08T01:00Z')).toBe(true);
    expect(await openAt('2027-01-08T09:00Z')).toBe(false);
  });

  it('count Sunday as day 0, and follow a city whose time zone is changed', async () => {
    await openAll({ hours: [{ day: 0, from: '00:00', to: '02:00' }] });
    expect(await openAt('2027-01-09T16:30Z')).toBe(true);

    const { items } = (await admin.get('/cities').expect(200)).body;
    const { name, outline } = items.find(({ id }) => id === 'metro-manila');
    const moved = { name, outline, timeZone: 'Asia/Bangkok' };
    await admin.put('/admin/cities/metro-manila', moved).expect(200);
    expect(await openAt('2027-01-09T16:30Z')).toBe(false);
  });
});

describe('a store', () => {
  it('is hidden, menu and all, until approved, and again once suspended', async () => {
    const [partner] = await openAll({ pending: true });
    const path = `/restaurants/${partner.store.id}`;
    const expectShown = async (shown) => {
      expect(await listed()).toHaveLength(shown ? 1 : 0);
      await customer.get(path).expect(shown ? 200 : 404);
      await customer.get(`${path}/menu`).expect(shown ? 200 : 404);
    };
    await partner.put('/store', storeOf({ approved: true, ownerStatus: 'active' })).expect(200);
    await expectShown(false);
    await Promise.all([partner, admin].map((viewer) => viewer.get(`${path}/menu`).expect(200)));

    await admin.post(`/admin${path}/approve`).expect(200);
    await expectShown(true);
    await admin.post(`/admin${path}/suspend`).expect(200);
    await expectShown(false);
  });

  it('is made once, however many saves race', async () => {
    const partner = await server.user('restaurant');
    await partner.get('/store').expect(404);
    const saves = await Promise.all([1, 2, 3, 4, 5].map(() => partner.put('/store', storeOf())));
    expect(saves.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(await listed()).toHaveLength(1);
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ lat: 999 }, 'lat'],
    [{ lat: 0, lng: 0 }, 'lat'],
    [{ open: 'yes' }, 'open'],
    [{ hours: [{ day: 7, from: '08:00', to: '17:00' }] }, 'hours.0.day'],
    [{ hours: [{ day: 1, from: '08:00', to: '25:00' }] }, 'hours.0.to'],
  ])('with %j is refused, naming %s', async (fault, field) => {
    const partner = await server.user('restaurant');
    const { body } = await partner.put('/store', storeOf(fault)).expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
    await partner.get('/store').expect(404);
  });

  it('is found by the console by name, address, owner or status', async () => {
    const [waiting] = await openAll(
      { name: 'Lugaw (Espesyal)', addressText: 'Kamuning', pending: true },
      { name: 'Ihawan' },
    );
    for (const query of ['status=pending', 'q=(', 'q=kamuning', `q=${waiting.email}`]) {
      expect((await admin.get(`/admin/restaurants?${query}`).expect(200)).body.items).toMatchObject(
        [{ id: waiting.store.id, approved: false, owner: { id: waiting.id } }],
      );
    }
  });
});

it('a second server never shows a store or a menu from before a write’s reply', async () => {
  const other = await startServer({ sameDataAs: server });
  try {
    const [partner] = await openAll({});
    const elsewhere = customer.on(other);
    for (const [round, open] of [false, true, false].entries()) {
      await listed('', elsewhere);
      await partner.patch('/store', { open }).expect(200);
      expect(await listed('', elsewhere)).toMatchObject([{ openNow: open }]);

      const priceCentavos = 20_000 + round;
      await partner.patch(`/store/items/${partner.items[0].id}`, { priceCentavos }).expect(200);
      const { body } = await elsewhere.get(`/restaurants/${partner.store.id}/menu`);
      expect(body.items[0].priceCentavos).toBe(priceCentavos);
    }
  } finally {
    await other.stop();
  }
});
