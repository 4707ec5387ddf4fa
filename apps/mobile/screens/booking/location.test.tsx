import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { CUBAO, draft, MEGAMALL, MOA, openAsCustomer } from '@/test/booking';
import { quotesAsked, serveBooking } from '@/test/booking';
import { device, moveTo } from '@/test/device';
import { pass, press } from '@/test/driving';
import { server } from '@/test/server';

const toMegamall = { ride: draft(null, MEGAMALL) };
const fare = () => screen.findByRole('radio', { name: /Motorbike, ₱110/ });
const pinMap = () => screen.getAllByTestId('native-map').at(-1);

function dragPin({ lat, lng }) {
  fireEvent(pinMap(), 'panDrag');
  fireEvent(pinMap(), 'regionChangeComplete', { latitude: lat, longitude: lng });
}

let api;
beforeEach(() => {
  api = serveBooking();
  Constants.expoConfig.extra = { googleMaps: true };
});

test('the pickup is where the phone is, and the fares follow with no tap', async () => {
  await openAsCustomer('/ride', toMegamall);
  await fare();
  expect(quotesAsked()).toEqual([{ type: 'ride', pickup: CUBAO, dropoff: MEGAMALL }]);
});

test('with location denied the screen says why, and a typed pickup is priced', async () => {
  device.locationGranted = false;
  api.results = {
    items: [{ ...MOA, name: 'SM Mall of Asia', area: 'Pasay', kind: 'mall', needsPin: false }],
  };
  await openAsCustomer('/ride', toMegamall);
  expect(await screen.findByText(/Location is off/)).toBeTruthy();
  expect(quotesAsked()).toEqual([]);

  await press(/^Pickup/);
  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'moa');
  await press(/^SM Mall of Asia/);
  await fare();
  expect(quotesAsked()).toEqual([{ type: 'ride', pickup: MOA, dropoff: MEGAMALL }]);
});

test('a slow fix is explained, and still used when it comes', async () => {
  await openAsCustomer('/ride', toMegamall, null);
  await pass(5);
  expect(screen.getByText(/taking a while/)).toBeTruthy();
  act(() => moveTo(CUBAO));
  await fare();
  expect(screen.queryByText(/taking a while/)).toBeNull();
});

test('a fix that never comes ends in a request to type', async () => {
  await openAsCustomer('/ride', toMegamall, null);
  await pass(16);
  expect(screen.getByText(/could not find where you are/)).toBeTruthy();
});

test('a phone far from any city is told so, and is not used as the pickup', async () => {
  await openAsCustomer('/ride', toMegamall, { text: '', lat: 25.2, lng: 55.27 });
  expect(await screen.findByText(/outside the cities we serve/)).toBeTruthy();
  expect(quotesAsked()).toEqual([]);
});

test('back to the current location from a far mall: label, position and quote agree', async () => {
  await openAsCustomer('/ride', { ride: draft(MOA, MEGAMALL) });
  await press(`Pickup: ${MOA.text}`);
  await screen.findByText(CUBAO.text);
  await press(/^Use current location/);
  expect(await screen.findByRole('button', { name: `Pickup: ${CUBAO.text}` })).toBeTruthy();
  expect(quotesAsked().at(-1).pickup).toEqual(CUBAO);
});

test('a wandering fix does not price the trip again, but a real move does', async () => {
  await openAsCustomer('/ride', toMegamall);
  await fare();
  const lookAgainFrom = async (lat) => {
    await pass(31);
    moveTo({ lat, lng: CUBAO.lng });
    await press(/^Drop-off/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
    await pass(1);
  };
  await lookAgainFrom(CUBAO.lat + 0.0001);
  expect(quotesAsked()).toHaveLength(1);
  await lookAgainFrom(14.63);
  expect(quotesAsked().at(-1).pickup).toMatchObject({ lat: 14.63 });
});

test('Home looks again when it is returned to after a trip', async () => {
  await openAsCustomer('/');
  await screen.findByText(CUBAO.text);
  await press('Parcel');
  await pass(31);
  moveTo(MEGAMALL);
  await press('Back');
  expect(await screen.findByText(`Street at ${MEGAMALL.lat}`)).toBeTruthy();
});

test('three map reports in 300 ms, one of them (0, 0), make one quote for the last', async () => {
  await openAsCustomer('/ride');
  await press(/^Drop-off/);
  await press('Choose on map');
  for (const [lat, lng] of [
    [14.5547, 121.0244],
    [0, 0],
    [14.5548, 121.0245],
  ]) {
    dragPin({ lat, lng });
    await pass(0.1);
    expect(screen.getByRole('button', { name: 'Confirm this spot' })).toBeDisabled();
  }
  await press('Confirm this spot');
  await fare();
  const dropoff = { text: 'Street at 14.5548', lat: 14.5548, lng: 121.0245 };
  expect(quotesAsked()).toEqual([{ type: 'ride', pickup: CUBAO, dropoff }]);
  const labelled = server.requests('GET /places/reverse').map(({ query }) => query.lat);
  expect(labelled).toEqual([CUBAO.lat, 14.5548]);
});

test('a landmark that needs a pin keeps its name at its gate, and loses it down the road', async () => {
  api.results = {
    items: [{ ...MOA, name: 'SM Mall of Asia', area: 'Pasay', kind: 'mall', needsPin: true }],
  };
  await openAsCustomer('/ride');
  await press(/^Drop-off/);
  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'moa');
  await press(/^SM Mall of Asia/);
  dragPin({ lat: 14.54, lng: MOA.lng });
  expect(await screen.findByText('Street at 14.54')).toBeTruthy();
  expect(quotesAsked()).toEqual([]);

  dragPin({ lat: 14.5356, lng: MOA.lng });
  await press('Confirm this spot');
  expect(quotesAsked()[0].dropoff).toEqual({ ...MOA, lat: 14.5356 });
});

test('a position with no label to be had goes by its coordinates', async () => {
  server.failNext('GET /places/reverse', 'timeout');
  await openAsCustomer('/ride', toMegamall);
  await fare();
  expect(quotesAsked()[0].pickup).toEqual({ ...CUBAO, text: 'Pin at 14.61950 121.05110' });
});
