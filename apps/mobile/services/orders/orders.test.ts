import { DRIVER_STEPS, pathOf, TRIP_PATH } from '@frp/core';
import fc from 'fast-check';
import { advanced, anOrder, DRIVER } from '@/test/orders';
import { nextStep, withSteps } from './job';
import { newerOrder, withPosition } from './newerOrder';
import { timelineRows } from './timeline';

const seeded = { seed: 5, numRuns: 200 };
const positionAt = (second) => ({
  lat: 14.6,
  lng: 121,
  heading: 0,
  at: `2027-01-08T04:00:0${second}.000Z`,
});

describe('the newer of two copies', () => {
  test('the highest version stands, in whatever order and however often they arrive', () => {
    const order = anOrder();
    const versions = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1 });
    const property = fc.property(versions, (arrivals) => {
      const copies = arrivals.map((version) => ({
        ...order,
        version,
        status: TRIP_PATH[version - 1],
      }));
      const standing = copies.reduce((known, copy) => newerOrder(known, copy));
      expect(standing.status).toBe(TRIP_PATH[Math.max(...arrivals) - 1]);
    });
    fc.assert(property, seeded);
  });

  const tracked = withPosition(anOrder({ status: 'arriving', driverId: 'a' }), positionAt(5));

  test('an older position does not move the marker back', () => {
    expect(withPosition(tracked, positionAt(4)).driver.location).toEqual(positionAt(5));
  });

  test('a status event keeps the position, but not for another driver or an ended order', () => {
    const after = (status, driverId) =>
      newerOrder(tracked, advanced(tracked, [status], { driver: DRIVER, driverId })).driver
        .location;
    expect(after('arrived', 'a')).toEqual(positionAt(5));
    expect(after('driver_assigned', 'b')).toBeUndefined();
    expect(after('cancelled', 'a')).toBeUndefined();
  });
});

describe('a job with steps still queued', () => {
  const starts = [
    anOrder({ status: 'driver_assigned' }),
    anOrder({ type: 'parcel', status: 'arriving' }),
    anOrder({ type: 'food', status: 'preparing' }),
    anOrder({ type: 'food', status: 'ready' }),
  ];

  test.each(starts)(
    'a $type that is $status can be finished with no word from the server',
    (job) => {
      const taken = [];
      while (taken.length < 3) taken.push(nextStep(withSteps(job, taken)));
      expect(taken).toEqual(['arrived', 'picked_up', 'completed']);
      expect(withSteps(job, taken).status).toBe(pathOf(job.type).at(-1));
    },
  );

  test('no run of steps moves a job backwards or shows it ended early', () => {
    const steps = fc.array(fc.constantFrom(...DRIVER_STEPS));
    const property = fc.property(fc.constantFrom(...starts), steps, (job, queued) => {
      const path = pathOf(job.type);
      const stage = (count) => path.indexOf(withSteps(job, queued.slice(0, count)).status);
      queued.forEach((_, index) => expect(stage(index + 1)).toBeGreaterThanOrEqual(stage(index)));
    });
    fc.assert(property, seeded);
  });
});

describe('the timeline', () => {
  const reached = (order) => timelineRows(order).flatMap(({ status, at }) => (at ? status : []));

  test('a job that was handed back starts again', () => {
    const order = advanced(anOrder(), ['driver_assigned', 'arriving', 'searching']);
    expect(timelineRows(order).map(({ status }) => status)).toEqual(TRIP_PATH);
    expect(reached(order)).toEqual(['searching']);
  });

  test('a cancelled order does not list the states that it never reached', () => {
    const rows = timelineRows(advanced(anOrder(), ['driver_assigned', 'cancelled']));
    expect(rows.map(({ status }) => status)).toEqual(['searching', 'driver_assigned', 'cancelled']);
  });
});
