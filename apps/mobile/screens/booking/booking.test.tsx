import { fireEvent, screen } from '@testing-library/react-native';
import { CUBAO, draft, MEGAMALL, openAsCustomer } from '@/test/booking';
import { ordersSent, quotesAsked, serveBooking } from '@/test/booking';
import { pass, press } from '@/test/driving';
import { renderApp } from '@/test/render';
import { server } from '@/test/server';

const ride = { ride: draft(CUBAO, MEGAMALL) };
const parcel = { parcel: draft(CUBAO, MEGAMALL) };
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function restart(app, url) {
  await pass(1);
  app.unmount();
  return renderApp(url);
}

let api;
beforeEach(() => {
  api = serveBooking();
});

describe('a price that runs out', () => {
  test('is off the screen until its successor is in, and a change is pointed out', async () => {
    await openAsCustomer('/ride', ride);
    await screen.findByText('Price held for 10 min');
    api.rates = { ...api.rates, baseCentavos: 5000 };
    const release = server.holdNext('POST /quotes');
    await pass(601);
    expect(screen.queryByText('₱110')).toBeNull();
    expect(screen.getByRole('button', { name: /^Book/ })).toBeDisabled();

    release();
    expect(await screen.findByText('The price has changed from ₱110 to ₱120.')).toBeTruthy();
    expect(ordersSent()).toEqual([]);
  });

  test('still shows the change after a further renewal that nobody watched', async () => {
    await openAsCustomer('/ride', ride);
    await screen.findByText('Price held for 10 min');
    api.rates = { ...api.rates, baseCentavos: 5000 };
    await pass(602);
    await pass(602);
    expect(quotesAsked()).toHaveLength(3);
    expect(screen.getByText('The price has changed from ₱110 to ₱120.')).toBeTruthy();
  });

  test('is not brought back when its renewal fails', async () => {
    await openAsCustomer('/ride', ride);
    await screen.findByText('Price held for 10 min');
    server.failNext('POST /quotes', 'route_unavailable');
    await pass(602);
    await pass(60);
    expect(screen.queryByText('₱110')).toBeNull();
    expect(quotesAsked()).toHaveLength(2);
    await press('Retry');
    expect(await screen.findByText('Price held for 10 min')).toBeTruthy();
  });
});

describe('a booking with no reply', () => {
  test('that went through is found, without being sent again', async () => {
    const app = await openAsCustomer('/ride', ride);
    server.loseNextReply('POST /orders');
    await press(/^Book Motorbike/);
    await pass(1);
    expect(app.getPathname()).toBe(`/orders/${ordersSent()[0].quoteId}`);
    expect(ordersSent()).toHaveLength(1);
  });

  test('is sent again as it was, even after a restart and past the price hold', async () => {
    let app = await openAsCustomer('/ride', ride);
    server.failNext('POST /orders', 'timeout');
    await press(/^Book Motorbike/);
    await pass(700);
    app = await restart(app, '/ride');
    await pass(1);
    expect(ordersSent()).toHaveLength(1);

    await press(/^Try again/);
    const [first, second] = ordersSent();
    expect(second).toEqual(first);
    expect(app.getPathname()).toBe(`/orders/${first.quoteId}`);
  });

  test('can be changed only once the server says that it never arrived', async () => {
    await openAsCustomer('/ride', ride);
    server.failNext('POST /orders', 'timeout');
    const release = server.holdNext('GET /orders/:id');
    await press(/^Book Motorbike/);
    await screen.findByText(/We have not heard back/);
    expect(screen.queryByRole('button', { name: 'Change the booking' })).toBeNull();

    release();
    await press('Change the booking');
    expect(await screen.findByRole('radio', { name: /Car, ₱110/ })).toBeTruthy();
  });
});

test('the same trip booked twice takes two quotes', async () => {
  const app = await openAsCustomer('/', { recentPlaces: [{ point: MEGAMALL }] });
  for (const count of [1, 2]) {
    await screen.findByText(CUBAO.text);
    await press(/^SM Megamall/);
    await press(/^Book Motorbike/);
    expect(api.orders.size).toBe(count);
    await press('Back');
    expect(app.getPathname()).toBe('/');
  }
});

test('a city without the remembered vehicle offers the other one', async () => {
  api.vehicles = ['car'];
  await openAsCustomer('/ride', ride);
  expect(await screen.findByRole('radio', { name: /Motorbike.*Not offered here/ })).toBeDisabled();
  await press(/^Book Car/);
  expect(ordersSent()).toMatchObject([{ vehicleType: 'car' }]);
});

describe('the parcel form', () => {
  test('names each missing field and sends nothing', async () => {
    await openAsCustomer('/parcel', parcel);
    type('Recipient’s mobile', '0917123456');
    await press(/^Confirm parcel/);
    expect(await screen.findByText('Enter a name with at least one letter.')).toBeTruthy();
    expect(screen.getByText(/^Too short/)).toBeTruthy();
    expect(screen.getByText('This is required.')).toBeTruthy();
    expect(ordersSent()).toEqual([]);
  });

  test('survives a restart as typed, and is sent cleaned', async () => {
    const app = await openAsCustomer('/parcel', parcel);
    await press(/^Small, ₱130/, 'radio');
    type('Recipient’s name', '  Ate   Baby ');
    type('Recipient’s mobile', '(0917) 123 4567');
    type('What are you sending?', 'Keys');
    await restart(app, '/parcel');
    expect(await screen.findByDisplayValue('(0917) 123 4567')).toBeTruthy();

    await press(/^Confirm parcel/);
    const recipient = { name: 'Ate Baby', mobile: '+639171234567' };
    expect(ordersSent()).toMatchObject([{ parcelSize: 'small', recipient, description: 'Keys' }]);
  });
});
