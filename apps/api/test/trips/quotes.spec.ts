import { Failure } from '@frp/api';
import { ROUND_RATES, setRates } from '../../../../testing/fares';
import { eventually } from '../../../../testing/server';
import {
  book,
  bookingOf,
  CUBAO,
  northOf,
  onlineDriver,
  ORTIGAS,
  quoteTrip,
} from '../../../../testing/trips';
import { FIVE_KM, useWorld } from './world';

const world = useWorld();
let customer;
beforeEach(async () => void (customer = await world.server.user()));

const totals = (quote) => quote.options.map((option) => option.totalCentavos);
const ask = (body) =>
  customer.post('/quotes', { type: 'ride', pickup: CUBAO, dropoff: ORTIGAS, ...body });
const ANTIPOLO = { text: 'Antipolo Cathedral', lat: 14.5873, lng: 121.1765 };

test('one ride quote prices both vehicles, with lines that add up and the rates behind them', async () => {
  const quote = await quoteTrip(customer);
  expect(quote).toMatchObject({ city: 'metro-manila', validForS: 600 });
  expect(quote.options.map((option) => option.vehicleType)).toEqual(['motorbike', 'car']);
  expect(totals(quote)).toEqual([11000, 11000]);
  expect(quote.options[0].rates).toEqual(ROUND_RATES);
  expect(quote.options[0].lines).toEqual([
    { kind: 'base', centavos: 4000 },
    { kind: 'distance', centavos: 5000 },
    { kind: 'time', centavos: 2000 },
  ]);
});

test("a parcel's surcharge comes after the minimum, and goes by motorbike only", async () => {
  world.server.fixRoute({ distanceM: 300, durationS: 60 });
  const { options } = await quoteTrip(customer, { type: 'parcel' });
  expect(options).toMatchObject([
    { vehicleType: 'motorbike', parcelSize: 'document', totalCentavos: 5000 },
    { vehicleType: 'motorbike', parcelSize: 'small', totalCentavos: 7000 },
  ]);
});

test('a fare edit reaches the next quote, without floating-point drift, and spares a live one', async () => {
  world.server.fixRoute({ distanceM: 16_600, durationS: 60 });
  const before = await quoteTrip(customer);
  await setRates(world.admin, { ...ROUND_RATES, baseCentavos: 4500, perKmCentavos: 1500 });
  try {
    expect(totals(await quoteTrip(customer))).toEqual([29600, 29600]);
    const { body } = await customer.post('/orders', bookingOf(before)).expect(201);
    expect(body.totalCentavos).toBe(20800);
  } finally {
    await setRates(world.admin);
  }
});

test.each([
  [199, 'too_close'],
  [200, undefined],
  [30_000, undefined],
  [30_001, 'too_far'],
])('ends %i m apart give %s', async (metres, code) => {
  const { status, body } = await ask({ dropoff: northOf(CUBAO, metres) });
  expect([status, body.code]).toEqual([code ? 422 : 201, code]);
  expect(Object.keys(body.fields ?? {})).toEqual(code ? ['dropoff'] : []);
});

test('an end that is not served is named', async () => {
  const pickup = await ask({ pickup: ANTIPOLO }).expect(422);
  expect(pickup.body).toMatchObject({ code: 'not_served', fields: { pickup: expect.any(String) } });
  const dropoff = await ask({ type: 'parcel', dropoff: ANTIPOLO }).expect(422);
  expect(dropoff.body).toMatchObject({
    code: 'not_served',
    fields: { dropoff: expect.any(String) },
  });
});

test.each([
  ['pickup', { pickup: { text: 'Nowhere', lat: 0, lng: 0 } }],
  ['pickup', { pickup: undefined }],
  ['dropoff', { dropoff: { ...ORTIGAS, lat: '14.5' } }],
  ['type', { type: { $ne: null } }],
  ['restaurantId', { type: 'food', items: [{ menuItemId: 'a'.repeat(24), qty: 1 }] }],
])('a bad %s is a 422 that names it', async (field, body) => {
  expect(Object.keys((await ask(body).expect(422)).body.fields)).toEqual([field]);
});

test('a vehicle with no way there is left out, but a failing engine fails the quote', async () => {
  const motorbikesMeet = (code) =>
    world.server.fixRoute((from, to, vehicle) => {
      if (vehicle === 'motorbike') throw new Failure(code);
      return FIVE_KM;
    });
  motorbikesMeet('no_route');
  const quote = await quoteTrip(customer);
  expect(quote.options.map((option) => option.vehicleType)).toEqual(['car']);
  const refused = await customer.post('/orders', bookingOf(quote)).expect(422);
  expect(Object.keys(refused.body.fields)).toEqual(['vehicleType']);
  expect((await ask({ type: 'parcel' }).expect(422)).body.code).toBe('no_route');

  motorbikesMeet('route_unavailable');
  await ask().expect(503);
});

test('a pickup time is given only for a vehicle with a free driver in range, lately heard from', async () => {
  const etas = async () => (await quoteTrip(customer)).options.map((option) => option.pickupEtaS);
  await onlineDriver(world.server, { vehicleType: 'car', at: northOf(CUBAO, 5001) });
  const rider = await onlineDriver(world.server, { at: northOf(CUBAO, 2000) });
  expect(await etas()).toEqual([expect.any(Number), null]);

  world.server.clock.advance(61);
  expect(await etas()).toEqual([null, null]);
  await rider.ping();
  await eventually(async () => expect((await etas())[0]).toBeGreaterThan(60));

  await rider.accept(await book(await world.server.user()));
  expect(await etas()).toEqual([null, null]);
});
