import sharp from 'sharp';
import { CUBAO, northOf } from './trips';

export const everyDay = (from, to) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, from, to }));

export const KITCHEN = northOf({ ...CUBAO, text: 'Aurora Boulevard, Cubao' }, 1000);

/** The body of `PUT /store`: a store near `CUBAO` that never closes, unless told otherwise. */
export const storeOf = ({ at = KITCHEN, ...details } = {}) => ({
  name: 'Test Kitchen',
  addressText: at.text,
  lat: at.lat,
  lng: at.lng,
  open: true,
  hours: everyDay('00:00', '00:00'),
  ...details,
});

/** A partner with a `store`, one `category`, and `items` from `dishes`: centavos by name. */
export async function openRestaurant(
  server,
  { pending = false, dishes = { Adobo: 15000, Lumpia: 8550 }, ...details } = {},
) {
  const partner = await server.user('restaurant', { pending });
  const { body: store } = await partner.put('/store', storeOf(details)).expect(200);
  const { body: category } = await partner.post('/store/categories', { name: 'Ulam' }).expect(201);
  const items = [];
  for (const [name, priceCentavos] of Object.entries(dishes)) {
    const item = { categoryId: category.id, name, priceCentavos };
    items.push((await partner.post('/store/items', item).expect(201)).body);
  }
  return { ...partner, store, category, items };
}

/** Asks the price of `lines`, by default one of the restaurant's first item. */
export const quoteFood = (customer, { store, items }, lines = undefined, dropoff = CUBAO) =>
  customer.post('/quotes', {
    type: 'food',
    restaurantId: store.id,
    items: lines ?? [{ menuItemId: items[0].id, qty: 1 }],
    dropoff,
  });

export async function orderFood(
  customer,
  restaurant,
  { lines, paymentMethod = 'cash', note } = {},
) {
  const { body: quote } = await quoteFood(customer, restaurant, lines).expect(201);
  const booking = { quoteId: quote.id, paymentMethod, note };
  return (await customer.post('/orders', booking).expect(201)).body;
}

/** What a phone held upright writes: wide pixels, a note to turn them, and where it was. Red on top. */
export const phonePhoto = ({ width = 4032, height = 3024 } = {}) =>
  sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } })
    .extend({ right: width / 2, background: 'blue' })
    .withExif({
      IFD0: { Make: 'Test Phone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 37/1 14/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
