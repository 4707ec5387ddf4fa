import { FOOD_WORDS, MENU_LIMITS } from '@frp/core';
import { openRestaurant } from '../../../../testing/food';
import { startServer } from '../../../../testing/server';

let server, customer, partner;

beforeAll(async () => {
  server = await startServer();
  customer = await server.user();
});
beforeEach(async () => {
  partner = await openRestaurant(server);
});
afterAll(() => server.stop());

const menuOf = async ({ store }) =>
  (await customer.get(`/restaurants/${store.id}/menu`).expect(200)).body;
const addItem = (details, as = partner) =>
  as.post('/store/items', {
    categoryId: partner.category.id,
    name: 'Sinigang',
    priceCentavos: 19_500,
    ...details,
  });

it('changes only the fields that are sent, and keeps text as typed', async () => {
  const name = '$revision <b>Piña</b> 🍍';
  const { body: item } = await addItem({ name, description: 'Sour' }).expect(201);
  await partner.patch(`/store/items/${item.id}`, { available: false }).expect(200);
  expect((await menuOf(partner)).items.at(-1)).toEqual({
    id: item.id,
    restaurantId: partner.store.id,
    categoryId: partner.category.id,
    name,
    description: 'Sour',
    priceCentavos: 19_500,
    photoUrl: null,
    available: false,
  });
});

it('keeps categories in their order, and deletes one with only its own items', async () => {
  const { body: drinks } = await partner.post('/store/categories', { name: 'Inumin' }).expect(201);
  await addItem({ categoryId: drinks.id, name: 'Gulaman' }).expect(201);
  await partner.patch(`/store/categories/${partner.category.id}`, { sort: 9 }).expect(200);
  expect((await menuOf(partner)).categories).toMatchObject([{ name: 'Inumin' }, { name: 'Ulam' }]);

  await partner.delete(`/store/categories/${partner.category.id}`).expect(204);
  expect(await menuOf(partner)).toMatchObject({
    categories: [drinks],
    items: [{ name: 'Gulaman' }],
  });
});

it('takes ₱1 to ₱50,000 and 1 to 80 characters, and nothing beyond', async () => {
  await addItem({ priceCentavos: 100, name: 'A' }).expect(201);
  await addItem({ priceCentavos: 5_000_000, name: 'ñ'.repeat(80) }).expect(201);
  const faults = [
    ...[99, 5_000_001, 150.5, '150', null].map((priceCentavos) => ({ priceCentavos })),
    ...['', 'ñ'.repeat(81), { $gt: '' }].map((name) => ({ name })),
  ];
  for (const fault of faults) {
    const { body } = await addItem(fault).expect(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(fault));
  }
  expect((await menuOf(partner)).items).toHaveLength(4);
});

it('loses none of many edits made at once, and still stops at its limit', async () => {
  const replies = await Promise.all(
    Array.from({ length: MENU_LIMITS.categories + 2 }, (_, n) =>
      partner.post('/store/categories', { name: `Category ${n}` }),
    ),
  );
  const refusals = replies.filter(({ status }) => status !== 201).map(({ body }) => body.message);
  expect(refusals).toEqual(Array(3).fill(FOOD_WORDS.tooManyCategories));
  expect((await menuOf(partner)).categories).toHaveLength(MENU_LIMITS.categories);
});

it('asks for the store before a menu', async () => {
  const newcomer = await server.user('restaurant', { pending: true });
  const { body } = await newcomer.post('/store/categories', { name: 'Ulam' }).expect(404);
  expect(body.message).toBe(FOOD_WORDS.storeFirst);
});

it('lets no partner touch another’s store or menu', async () => {
  const rival = await openRestaurant(server, { name: 'Rival' });
  const before = await menuOf(partner);
  const item = `/store/items/${partner.items[0].id}`;
  const category = `/store/categories/${partner.category.id}`;

  await rival.patch(item, { priceCentavos: 100 }).expect(404);
  await rival.delete(item).expect(404);
  await rival.delete(`${item}/photo`).expect(404);
  await rival.patch(category, { name: 'Mine' }).expect(404);
  await rival.delete(category).expect(404);
  await addItem({ restaurantId: partner.store.id }, rival).expect(422);
  const move = { categoryId: partner.category.id };
  await rival.patch(`/store/items/${rival.items[0].id}`, move).expect(422);
  await rival.put('/store', { ...partner.store, name: 'Taken over' }).expect(200);
  await customer.patch(item, { priceCentavos: 100 }).expect(403);

  expect(await menuOf(partner)).toEqual(before);
  expect((await partner.get('/store')).body).toEqual(partner.store);
});
