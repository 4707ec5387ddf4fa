import fc from 'fast-check';
import { setOnline } from '@/test/device';
import { anOrder, serveOrders } from '@/test/orders';
import { signedInProviders } from '@/test/render';
import { server } from '@/test/server';
import { isStep, MAX_POSITIONS, MAX_STEPS, positionQueued, stepQueued } from './outbox';
import { OutboxSender } from './outboxSender';
import { signedIn, signedOut } from './session';

const STEPS = 'POST /orders/:id/steps';
const PINGS = 'POST /drivers/me/locations';
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function aDriverOnAJob() {
  const { user, store } = await signedInProviders({ role: 'driver' });
  const job = anOrder({ status: 'arriving', driverId: user.id });
  return {
    user,
    store,
    held: serveOrders(job),
    sender: new OutboxSender(store, { onTaken: jest.fn(), onRefused: jest.fn() }),
    outbox: () => store.getState().outbox,
    step: (step, orderId = job.id) =>
      store.dispatch(stepQueued({ id: server.newId(), orderId, step })),
    ping(heading) {
      const position = { lat: 14.6, lng: 121, heading, at: new Date().toISOString() };
      store.dispatch(positionQueued({ id: server.newId(), position }));
    },
  };
}

beforeEach(() => jest.useFakeTimers());

test('steps and positions go in the order they were made, with how long each waited', async () => {
  const { step, ping, sender, outbox } = await aDriverOnAJob();
  setOnline(false);
  ping(1);
  await pass(5);
  ping(2);
  step('arrived');
  ping(3);
  step('picked_up');
  await sender.flush();
  expect(outbox().entries).toHaveLength(5);

  setOnline(true);
  await sender.flush();
  const sent = server.requests('POST .*').map(({ body }) => body);
  expect(sent.map(({ step, pings }) => step ?? pings.map(({ heading }) => heading))).toEqual([
    [1, 2],
    'arrived',
    [3],
    'picked_up',
  ]);
  expect(sent[0].pings.map(({ ageMs }) => ageMs)).toEqual([5000, 0]);
  expect(outbox().entries).toEqual([]);
});

test('a refused step is explained, and neither it nor refused positions block the rest', async () => {
  const { step, ping, sender, outbox, held } = await aDriverOnAJob();
  server.failNext(PINGS, 'invalid');
  ping(1);
  step('no_show');
  step('arrived');
  await sender.flush();
  expect([...held.steps.values()]).toEqual(['arrived']);
  expect(outbox()).toMatchObject({
    entries: [],
    refusals: [{ step: 'no_show', reason: 'That cannot be done at this stage.' }],
  });
});

test('an expired token is renewed and the step still goes', async () => {
  const { step, sender, held } = await aDriverOnAJob();
  server.accessTokens.clear();
  step('arrived');
  await sender.flush();
  expect([...held.steps.values()]).toEqual(['arrived']);
});

test('whatever goes wrong on the way, every step takes effect once and in order', async () => {
  const fault = fc.constantFrom('lost reply', 'offline', 'timeout', 'unavailable', 'too_fast');
  const property = fc.asyncProperty(fc.array(fault, { maxLength: 8 }), async (faults) => {
    const { step, ping, sender, outbox, held } = await aDriverOnAJob();
    for (const kind of faults) {
      if (kind === 'lost reply') server.loseNextReply(STEPS);
      else server.failNext(STEPS, kind);
    }
    const steps = ['arrived', 'picked_up', 'cash_collected', 'completed'];
    for (const name of steps) {
      ping(0);
      step(name);
      void sender.flush();
    }
    await pass(15 * faults.length + 1);
    expect([...held.steps.values()]).toEqual(steps);
    expect(outbox()).toMatchObject({ entries: [], refusals: [] });
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});

test('a full queue drops its oldest positions and never a step', async () => {
  const { step, ping, outbox } = await aDriverOnAJob();
  step('arrived');
  for (let heading = 0; heading < MAX_POSITIONS + 10; heading++) ping(heading);
  expect(outbox().entries).toHaveLength(MAX_POSITIONS + 1);
  expect(outbox().entries.slice(0, 2)).toMatchObject([
    { step: 'arrived' },
    { position: { heading: 10 } },
  ]);
});

test('a step is queued once however often it is tapped, and steps are bounded too', async () => {
  const { step, outbox } = await aDriverOnAJob();
  step('arrived');
  step('arrived');
  expect(outbox().entries).toHaveLength(1);
  for (let count = 0; count < MAX_STEPS; count++) step('arrived', server.newId());
  expect(outbox().entries.filter(isStep)).toHaveLength(MAX_STEPS);
});

test("one account's steps and refusals never reach the next", async () => {
  const { step, sender, outbox, store, user } = await aDriverOnAJob();
  const release = server.holdNext(STEPS);
  step('no_show');
  step('arrived');
  const sending = sender.flush();
  await pass(0);
  sender.stop();
  store.dispatch(signedOut());
  store.dispatch(signedIn({ ...user, id: server.newId() }));
  release();
  await sending;
  expect(outbox()).toEqual({ entries: [], refusals: [], job: null });
  expect(server.requests(STEPS)).toHaveLength(1);
});
