import { runFaults } from '../../../../bench/faults/run';

test('sixty mixed orders come through kills, a step-down, dropped sockets and an outage', async () => {
  const plan = { seed: 1, orders: 60, unserved: 0, customers: 6, rounds: 1, withinS: 240 };
  const { violations, ends, faults, outage } = await runFaults(plan);
  expect(violations).toEqual([]);
  expect(faults).toHaveLength(5);
  expect(ends.completed + ends.delivered + ends.cancelled).toBe(60);
  expect(outage.map(({ status }) => status)).toEqual([503, 503]);
}, 400_000);
