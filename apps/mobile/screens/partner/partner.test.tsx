import { FOOD_WORDS, LIMITS } from '@frp/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { replayAsync } from 'expo-av';
import { aRestaurant } from '@/test/food';
import { advanced, anOrder, serveOrders } from '@/test/orders';
import { renderApp, signInAs } from '@/test/render';
import { far } from '@/test/scriptedSocket';
import { server } from '@/test/server';

let kusina, user;

beforeEach(async () => {
  kusina = aRestaurant('Kusina', { Adobo: 15_000 });
  serveOrders();
  server.on('GET /store', () => kusina.store);
  server.on('PUT /store', () => kusina.store);
  server.on('GET /store/menu', () => kusina.menu);
  server.on('POST /store/items', () => ({ id: 'new' }));
  server.on('PATCH /store/items/:id', ({ params }) => params);
  server.on('PUT /store/items/:id/photo', ({ params }) => params);
  user = await signInAs({ role: 'restaurant' });
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function startItem(price) {
  await renderApp('/partner/menu', { user });
  await press('Add item to Ulam');
  type('Item name', 'Lechon');
  type('Price', price);
}

async function choosePhoto(details) {
  const asset = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', fileSize: 900_000, ...details };
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await press(/^(Add|Change) photo/);
  await pass(0);
}

test('a price is read as people type it, and an ambiguous one is never guessed', async () => {
  await startItem('85,50');
  await press('Save item');
  await screen.findByText(/could be read two ways/);
  type('Price', 'Php 1,250.50');
  await press('Save item');
  await waitFor(() =>
    expect(server.requests('POST /store/items')).toMatchObject([
      { body: { name: 'Lechon', priceCentavos: 125_050 } },
    ]),
  );
});

describe('the photo picker', () => {
  test('asks for JPEG, and a refused photo neither loses the item nor doubles it', async () => {
    await startItem('500');
    await choosePhoto();
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      quality: 0.8,
      preferredAssetRepresentationMode: 'compatible',
    });
    const fields = { photo: FOOD_WORDS.notAPhoto };
    server.failNext('PUT /store/items/:id/photo', 'invalid', { fields });
    await press('Save item');
    await screen.findByText(FOOD_WORDS.notAPhoto);

    await choosePhoto();
    await press('Save item');
    await waitFor(() => expect(screen.queryByText('New item')).toBeNull());
    expect(server.requests('POST /store/items')).toHaveLength(1);
    expect(server.requests('PUT /store/items/new/photo')).toHaveLength(2);
  });

  test('refuses a photo over 15 MB, or one that will not open, before anything is sent', async () => {
    await startItem('500');
    await choosePhoto({ fileSize: LIMITS.photoBytes + 1 });
    await screen.findByText(FOOD_WORDS.photoTooLarge);
    launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read the image'));
    await press('Add photo');
    await screen.findByText(/could not open that photo/);

    await press('Save item');
    await waitFor(() => expect(screen.queryByText('New item')).toBeNull());
    expect(server.requests('PUT /store/items/:id/photo')).toEqual([]);
  });
});

test('saving the store keeps split hours, and asks whether a bare 10:00 is morning or night', async () => {
  const lunch = { day: 1, from: '11:00', to: '14:00' };
  kusina.store.hours = [lunch, { day: 1, from: '18:00', to: '02:00' }];
  await renderApp('/partner/store', { user });
  const [, closes] = await screen.findAllByLabelText('Closes');
  fireEvent.changeText(closes, '10:00');
  await press('Save store');
  await screen.findByText('Add AM or PM.');

  fireEvent.changeText(closes, '10pm');
  await press('Save store');
  await screen.findByText('Store saved');
  expect(server.requests('PUT /store')).toMatchObject([
    { body: { hours: [lunch, { day: 1, from: '18:00', to: '22:00' }] } },
  ]);
});

test('a new order chimes on any tab, and again until it is answered', async () => {
  await renderApp('/partner/menu', { user });
  await screen.findByText('Adobo');
  replayAsync.mockClear();
  const order = anOrder({ type: 'food', status: 'placed' });
  act(() => far.emit('order.status', order));
  await waitFor(() => expect(replayAsync).toHaveBeenCalledTimes(1));
  await pass(15_000);
  expect(replayAsync).toHaveBeenCalledTimes(2);

  act(() => far.emit('order.status', advanced(order, ['accepted', 'preparing'])));
  await pass(100);
  await pass(30_000);
  expect(replayAsync).toHaveBeenCalledTimes(2);
});
