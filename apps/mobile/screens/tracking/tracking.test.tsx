import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { emit, pass, press, setConnected } from '@/test/driving';
import { advanced, anOrder, DRIVER, serveOrders } from '@/test/orders';
import { renderApp, signInAs } from '@/test/render';
import { server } from '@/test/server';

const ASSIGNED = { driverId: 'a-driver', driver: DRIVER };
const POSITION = { lat: 14.61, lng: 121.05, heading: 90, at: '2027-01-08T04:07:00.000Z' };

async function open(page, details = {}) {
  const user = await signInAs();
  const order = anOrder({ customerId: user.id, ...details });
  const held = serveOrders(order);
  await renderApp(`/${page}/${order.id}`, { user });
  await pass(1);
  return { order, held };
}

const headline = (name) => screen.findByRole('heading', { name });

beforeEach(() => jest.clearAllMocks());

describe('tracking', () => {
  test('every state is labelled, and the driver is shown once assigned', async () => {
    const { order } = await open('orders');
    expect(screen.getByLabelText('Completed, not yet')).toBeOnTheScreen();
    await emit('order.status', advanced(order, ['driver_assigned'], ASSIGNED));
    expect(await screen.findByLabelText(/^Driver assigned, 12:00/)).toBeOnTheScreen();
    expect(screen.getByText('Motorbike · ABC1234')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call Test Driver' })).toBeOnTheScreen();
  });

  test('neither a late event nor a slow reply takes the screen back', async () => {
    const { order } = await open('orders');
    const assigned = advanced(order, ['driver_assigned'], ASSIGNED);
    await setConnected(false);
    const release = server.holdNext('GET /orders/:id');
    await setConnected(true);
    await emit('order.status', advanced(assigned, ['arriving', 'arrived']));
    await emit('order.status', assigned);
    release();
    await pass(1);
    expect(await headline('Driver arrived')).toBeOnTheScreen();
  });

  test('a search can be cancelled', async () => {
    await open('orders');
    await press('Cancel order');
    await press('Yes, cancel');
    expect(await headline('Cancelled')).toBeOnTheScreen();
  });

  test("a Cancel that loses to a driver's Accept says so and shows the driver", async () => {
    const { order, held } = await open('orders');
    await press('Cancel order');
    held.keep(advanced(order, ['driver_assigned'], ASSIGNED));
    await press('Yes, cancel');
    await screen.findByText('This order can no longer be cancelled.');
    await press('Keep order');
    expect(await screen.findByText('Test Driver')).toBeOnTheScreen();
  });

  test('a Cancel tapped offline is not shown as done and is not sent later', async () => {
    const { order, held } = await open('orders');
    await setConnected(false);
    await press('Cancel order');
    await press('Yes, cancel');
    await screen.findByText(/could not confirm the cancellation/);
    await press('Keep order');
    held.keep(advanced(order, ['driver_assigned'], ASSIGNED));
    await setConnected(true);
    await headline('Driver assigned');
    await press('Cancel order');
    await screen.findByText(/can no longer be cancelled/);
    expect(server.requests('POST /orders/:id/cancel')).toEqual([]);
  });

  test('the last position is dated when this phone is offline, or the driver goes quiet', async () => {
    const { order } = await open('orders', { status: 'arriving', ...ASSIGNED });
    const dated = () => screen.queryByText(/^Last known position at 12:07/);
    await emit('driver.location', { orderId: order.id, ...POSITION });
    await pass(1);
    expect(dated()).toBeNull();
    await setConnected(false);
    expect(dated()).toBeOnTheScreen();
    await setConnected(true);
    expect(dated()).toBeNull();
    await pass(15);
    expect(dated()).toBeOnTheScreen();
  });
});

describe('chat', () => {
  const fromDriver = (order, text) => ({
    id: server.newId(),
    orderId: order.id,
    senderId: 'a-driver',
    text,
    sentAt: POSITION.at,
  });

  test('a message whose reply was lost stays typed, and sending again stores it once', async () => {
    const { held } = await open('chat', { status: 'arriving', ...ASSIGNED });
    server.loseNextReply('POST /orders/:id/messages');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Gate 2');
    await press('Send');
    await screen.findByText(/^Not sent/);
    await press('Send');
    await screen.findByText('Gate 2');
    expect(held.messages).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('messages missed offline arrive on reconnect, and none shows twice', async () => {
    const { order, held } = await open('chat', { status: 'arriving', ...ASSIGNED });
    held.messages.push(fromDriver(order, 'Nearly there'));
    await emit('message.new', held.messages[0]);
    await setConnected(false);
    held.messages.push(fromDriver(order, 'At the gate'));
    await setConnected(true);
    await screen.findByText('At the gate');
    await emit('message.new', held.messages[1]);
    expect(screen.getAllByText(/Nearly there|At the gate/)).toHaveLength(2);
  });

  test('only what is not on screen raises a notification, once, and a tap opens it', async () => {
    const { order } = await open('chat', { status: 'arriving', ...ASSIGNED });
    const arrived = advanced(order, ['arrived']);
    await emit('message.new', fromDriver(order, 'At the gate'));
    await emit('order.status', arrived);
    await emit('order.status', arrived);
    const raised = Notifications.scheduleNotificationAsync.mock.calls.flat();
    expect(raised).toMatchObject([{ content: { title: 'Motorbike ride: Driver arrived' } }]);

    const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    act(() => tap({ notification: { request: raised[0] } }));
    expect(await headline('Driver arrived')).toBeOnTheScreen();
  });
});
