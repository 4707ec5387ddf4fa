import { SOCKET_UNAUTHENTICATED } from '@frp/core';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import { device, moveTo } from '@/test/device';
import { emit, pass, press, setConnected } from '@/test/driving';
import { advanced, anOffer, anOrder, DRIVER, serveOrders } from '@/test/orders';
import { renderApp, signInAs } from '@/test/render';
import { far } from '@/test/scriptedSocket';
import { server } from '@/test/server';

const HERE = { lat: 14.61, lng: 121.05 };

async function openHome({ online = true, status = 'active' } = {}) {
  const user = await signInAs({ role: 'driver', status });
  const held = Object.assign(serveOrders(), { online });
  moveTo(HERE);
  await renderApp('/driver', { user });
  await pass(1);
  return { user, held };
}

async function openOnJob(details = {}) {
  const user = await signInAs({ role: 'driver' });
  const job = anOrder({ status: 'arriving', driverId: user.id, ...details });
  const held = serveOrders(job);
  moveTo(HERE);
  const app = await renderApp('/', { user });
  await screen.findByText(/^Next stop/);
  return { app, job, held, taken: () => [...held.steps.values()] };
}

beforeEach(() => jest.clearAllMocks());

describe('going online', () => {
  test('a driver who is not approved yet has no switch', async () => {
    await openHome({ online: false, status: 'pending' });
    expect(screen.getByText('Pending approval')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('it is refused without location permission', async () => {
    device.locationGranted = false;
    await openHome({ online: false });
    await press('Online', 'switch');
    expect(await screen.findByText(/Jobs need your location/)).toBeOnTheScreen();
    expect(server.requests('PUT /drivers/me/online')).toEqual([]);
  });

  test('a driver standing still reports every 5 s with the screen awake, until going offline', async () => {
    await openHome({ online: false });
    await press('Online', 'switch');
    await screen.findByText('Waiting for a job');
    await pass(16);
    expect(far.framesOf('driver.location')).toMatchObject([HERE, HERE, HERE]);
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

    await press('Online', 'switch');
    await screen.findByText('You are off duty');
    await pass(16);
    expect(far.framesOf('driver.location')).toHaveLength(3);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('losing the permission while online is said, and Retry resumes the reports', async () => {
    device.locationGranted = false;
    await openHome();
    await screen.findByText('Your position is not being shared');
    device.locationGranted = true;
    await press('Retry');
    await pass(5);
    expect(far.framesOf('driver.location')).toMatchObject([HERE]);
  });
});

describe('an offer', () => {
  test("the countdown runs 20 s whatever the phone's clock says or does", async () => {
    await openHome();
    await emit('job.offer', anOffer(anOrder(), { expiresAt: '2020-01-01T00:00:00.000Z' }));
    for (const text of ['New job: Ride', '₱111', 'Pickup 1.2 km away', '20 s']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    jest.setSystemTime(Date.now() + 15 * 60_000);
    await pass(19);
    expect(screen.getByText('1 s')).toBeOnTheScreen();
    await pass(1);
    expect(screen.queryByText('New job: Ride')).toBeNull();
  });

  test('Decline answers and closes it', async () => {
    await openHome();
    const offer = anOffer(anOrder());
    await emit('job.offer', offer);
    await press('Decline');
    expect(far.framesOf('job.response')).toEqual([{ offerId: offer.offerId, accept: false }]);
    expect(screen.queryByText('New job: Ride')).toBeNull();
  });

  test('a driver whose Accept lost the race is told', async () => {
    await openHome();
    const offer = anOffer(anOrder());
    await emit('job.offer', offer);
    await press('Accept');
    await emit('job.closed', { offerId: offer.offerId, assigned: false });
    expect(await screen.findByText('That job is no longer available.')).toBeOnTheScreen();
  });

  test('a job won as the connection dropped opens on reconnect', async () => {
    const { user, held } = await openHome();
    const order = anOrder();
    await emit('job.offer', anOffer(order));
    await press('Accept');
    held.keep(advanced(order, ['driver_assigned'], { driverId: user.id, driver: DRIVER }));
    act(() => far.drop());
    expect(await screen.findByText('Collect ₱111 cash')).toBeOnTheScreen();
    expect(screen.queryByText('New job: Ride')).toBeNull();
  });
});

describe('a job', () => {
  test('a cash ride goes from Arrived to the earnings', async () => {
    const { taken } = await openOnJob();
    for (const step of ['Arrived', 'Picked up', 'Completed']) await press(step);
    await screen.findByText('Collect ₱111 cash');
    await press('Cash collected');
    await press('Back to jobs');
    expect(taken()).toEqual(['arrived', 'picked_up', 'completed', 'cash_collected']);
    expect(await screen.findByText('1 job')).toBeOnTheScreen();
    expect(screen.queryByText('Open job')).toBeNull();
  });

  test('a double tap takes one step', async () => {
    await openOnJob();
    await press('Arrived');
    expect(screen.getByRole('button', { name: 'Picked up' })).toBeDisabled();
  });

  test('steps taken offline survive a restart with no connection, then go once', async () => {
    const { app, taken } = await openOnJob();
    await setConnected(false);
    await press('Arrived');
    await press('Picked up');
    await pass(6);
    app.unmount();

    await renderApp('/');
    await screen.findByText(/waiting to be sent: Arrived, Picked up/);
    expect(screen.getByText('Next stop: drop-off')).toBeOnTheScreen();
    expect(taken()).toEqual([]);
    await setConnected(true);
    await pass(1);
    expect(taken()).toEqual(['arrived', 'picked_up']);
    expect(server.requests('POST /drivers/me/locations')).not.toEqual([]);
    expect(screen.queryByText(/waiting to be sent/)).toBeNull();
  });

  test('a step for a job that was cancelled meanwhile is explained', async () => {
    const { job, held } = await openOnJob();
    await setConnected(false);
    await press('Arrived');
    held.keep(advanced(job, ['cancelled'], { cancelReason: 'Flooded street' }));
    await setConnected(true);
    expect(await screen.findByText('“Arrived” was not accepted')).toBeOnTheScreen();
    expect(await screen.findByText('Flooded street')).toBeOnTheScreen();
  });

  test('an expired token is renewed without leaving the job', async () => {
    const { taken } = await openOnJob();
    server.accessTokens.clear();
    act(() => far.drop(SOCKET_UNAUTHENTICATED));
    await pass(2);
    await press('Arrived');
    expect(server.requests('POST /auth/refresh')).toHaveLength(1);
    expect(taken()).toEqual(['arrived']);
  });

  test('food cannot be picked up until the kitchen says it is ready', async () => {
    const { job, held } = await openOnJob({ type: 'food', status: 'preparing' });
    await press('Arrived');
    await pass(2);
    expect(screen.getByRole('button', { name: 'Picked up' })).toBeDisabled();
    await emit('order.status', held.keep(advanced(held.orders.get(job.id), ['ready'])));
    await press('Picked up');
    expect(held.orders.get(job.id).status).toBe('picked_up');
  });

  test('handing back frees the driver, but only once the server has it', async () => {
    await openOnJob();
    await setConnected(false);
    await press('Hand back');
    await press('Yes, hand back');
    expect(screen.getByRole('button', { name: 'Arrived' })).toBeDisabled();
    await setConnected(true);
    await screen.findByText('This job is no longer yours');
    await press('Back to jobs');
    expect(screen.queryByText('Open job')).toBeNull();
  });

  test("Navigate opens the phone's own app at the next stop, and Call rings the recipient", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const recipient = { name: 'Ate Baby', mobile: '+639170000097' };
    await openOnJob({ type: 'parcel', status: 'in_progress', parcelSize: 'small', recipient });
    await press('Navigate');
    await press('Call Ate Baby');
    const directions = Platform.select({
      ios: 'maps://?daddr=14.5869,121.0614&dirflg=d',
      android: 'geo:14.5869,121.0614?q=14.5869,121.0614',
    });
    expect(openURL.mock.calls).toEqual([[directions], ['tel:+639170000097']]);
  });
});
