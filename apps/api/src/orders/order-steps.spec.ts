import {
  isActive,
  isFulfilled,
  ORDER_TYPES,
  pathOf,
  PAYMENT_METHODS,
  STEPS,
  DRIVER_STEPS,
} from '@frp/core';
import fc from 'fast-check';
import { Failure } from '../common/failure';
import { assigned, needsDriver, secondsAfter, setOff, timedOut } from './order-changes';
import { draftOrder } from './order-draft';
import { cancelledByAdmin, cancelledByCustomer, stepped, woundDown } from './order-steps';

const START = new Date('2027-01-08T04:00Z');
const option = { vehicleType: 'motorbike', parcelSize: 'small', totalCentavos: 11000, lines: [] };

function fresh(type, paymentMethod) {
  const quote = { _id: 'order', customerId: 'customer', type, options: [option] };
  return draftOrder(
    quote,
    { ...option, paymentMethod, recipient: {}, description: 'Keys' },
    {},
    START,
  );
}

const offered = (order, now) => {
  const offer = { id: 'offer', driverId: 'driver', expiresAt: secondsAfter(now, 20) };
  return needsDriver(order) && !order.offer ? { offer, engagedDriverId: 'driver' } : undefined;
};

/** Everything that can happen to an order. A driver's step needs a driver, as the service checks. */
const HAPPENINGS = {
  ...Object.fromEntries(
    STEPS.map((step) => [
      step,
      (order, now) =>
        DRIVER_STEPS.includes(step) && !order.driverId ? undefined : stepped(order, now, step),
    ]),
  ),
  offered,
  taken: (order, now) =>
    assigned({ ...order, ...offered(order, now) }, now, 'offer', { name: 'Driver' }),
  pinged: (order, now) => setOff(order, now, 'driver'),
  swept: timedOut,
  driverClosed: (order, now) => (order.driverId ? woundDown(order, now, 'driver') : undefined),
};
const ENDINGS = {
  cancelled: cancelledByCustomer,
  overruled: (order, now) => cancelledByAdmin(order, now, 'Flood'),
  customerClosed: (order, now) => woundDown(order, now, 'customer'),
};

const happening = fc.oneof(
  { weight: 60, arbitrary: fc.constantFrom(...Object.keys(HAPPENINGS)) },
  { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ENDINGS)) },
);
const life = fc.record({
  type: fc.constantFrom(...ORDER_TYPES),
  method: fc.constantFrom(...PAYMENT_METHODS),
  events: fc.array(fc.tuple(happening, fc.constantFrom(0, 0, 0, 0, 1, 5, 30, 301)), {
    maxLength: 120,
    size: 'max',
  }),
});

/** Calls `check(before, after, event)` for every change in 2,000 seeded lives. */
function forEveryChange(check) {
  const play = ({ type, method, events }) => {
    let [order, now] = [fresh(type, method), START];
    for (const [event, waitS] of events) {
      now = secondsAfter(now, waitS);
      let change;
      try {
        change = (HAPPENINGS[event] ?? ENDINGS[event])(order, now);
      } catch (error) {
        if (!(error instanceof Failure) || error.status !== 409) throw error;
      }
      if (change) check(order, (order = { ...order, ...change }), event);
    }
  };
  fc.assert(fc.property(life, play), { seed: 20270108, numRuns: 2000 });
}

test('the lives reach every status and take every step, so the properties below mean something', () => {
  const seen = new Set();
  forEveryChange(
    (before, after, event) => void seen.add(before.status).add(after.status).add(event),
  );
  const resting = ORDER_TYPES.flatMap(pathOf).filter((status) => status !== 'accepted');
  const expected = [...resting, 'no_driver', 'cancelled', ...STEPS];
  expect(expected.filter((name) => !seen.has(name))).toEqual([]);
});

test('every visible change raises the version by one, only adds to the timeline, and keeps the price', () =>
  forEveryChange((before, after, event) => {
    expect(after.version).toBe(before.version + (event === 'offered' ? 0 : 1));
    expect(after.timeline.slice(0, before.timeline.length)).toEqual(before.timeline);
    expect([after.timeline.at(-1).status, after.totalCentavos]).toEqual([after.status, 11000]);
  }));

test('an order that has ended changes only by its cash being collected', () =>
  forEveryChange((before, after, event) => {
    expect(after.active).toBe(isActive(after.status));
    if (!before.active) expect([event, after.status]).toEqual(['cash_collected', before.status]);
  }));

test('a driver is engaged exactly while holding the job or its offer', () =>
  forEveryChange((_, { active, driverId, offer, engagedDriverId }) => {
    expect(engagedDriverId).toBe(active ? (driverId ?? offer?.driverId) : undefined);
    if (!active || driverId) expect(offer).toBeUndefined();
  }));

test('an order has a deadline exactly when nobody is working on it or its payment is unsettled', () =>
  forEveryChange((_, { active, status, driverId, paymentStatus, dueAt }) => {
    const unattended =
      ['searching', 'placed'].includes(status) || (status === 'ready' && !driverId);
    expect(dueAt !== undefined).toBe(active ? unattended : paymentStatus === 'pending');
  }));

test('a fulfilled order has a driver and went through every status of its path, in order', () =>
  forEveryChange((_, { type, status, timeline, driverId, fulfilledKey }) => {
    expect(fulfilledKey !== undefined).toBe(isFulfilled(status));
    if (!isFulfilled(status)) return;
    expect(driverId).toBe('driver');
    expect(timeline.slice(-pathOf(type).length).map((entry) => entry.status)).toEqual(pathOf(type));
  }));
