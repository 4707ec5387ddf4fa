import { FOOD_WORDS, LIMITS } from '@frp/core';
import sharp from 'sharp';
import { openRestaurant, phonePhoto } from '../../../../testing/food';
import { eventually, startServer } from '../../../../testing/server';

let server, partner, photo;

beforeAll(async () => {
  [server, photo] = await Promise.all([startServer(), phonePhoto()]);
});
beforeEach(async () => {
  partner = await openRestaurant(server);
});
afterAll(() => server.stop());

const upload = (bytes, path = '/store', as = partner) =>
  as.put(`${path}/photo`).attach('photo', bytes, 'photo.jpg');
const download = ({ photoUrl }) => server.anonymous.get(photoUrl.replace('/api', ''));
const keptFor = ({ id }) =>
  server.db.collection('photos.files').countDocuments({ 'metadata.ownerId': id });

it('turns a phone’s photo upright, shrinks it and drops where it was taken', async () => {
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
  const { body: store } = await upload(photo).expect(200);
  const { body: served } = await download(store).expect(200).expect('Content-Type', 'image/jpeg');

  const { width, height, exif, xmp, iptc, orientation } = await sharp(served).metadata();
  expect({ width, height, exif, xmp, iptc, orientation }).toEqual({ width: 900, height: 1200 });
  const topRight = { left: 890, top: 10, width: 1, height: 1 };
  const [red, , blue] = await sharp(served).extract(topRight).raw().toBuffer();
  expect([red > 200, blue < 50]).toEqual([true, true]);
});

it.each(['png', 'webp'])('takes a %s, whatever its name says', async (format) => {
  const picture = await sharp(photo).resize(600).toFormat(format).toBuffer();
  const { body: item } = await upload(picture, `/store/items/${partner.items[0].id}`).expect(200);
  const { body: served } = await download(item).expect(200);
  expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 480 });
});

it('takes 15 MB and refuses one byte more', async () => {
  await upload(Buffer.concat([photo], LIMITS.photoBytes)).expect(200);
  const { body } = await upload(Buffer.concat([photo], LIMITS.photoBytes + 1)).expect(413);
  expect(body.fields).toEqual({ photo: FOOD_WORDS.photoTooLarge });
});

it('refuses whatever is not a whole photo, and keeps the one it had', async () => {
  const { body: store } = await upload(photo).expect(200);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['Adobo 150', '%PDF-1.7', drawing, '', photo.subarray(0, photo.length / 2)]) {
    const { body } = await upload(Buffer.from(bytes)).expect(422);
    expect(body.fields).toEqual({ photo: FOOD_WORDS.notAPhoto });
  }
  const misnamed = () => partner.put('/store/photo').attach('file', photo, 'photo.jpg');
  for (const send of [() => partner.put('/store/photo', {}), misnamed]) {
    expect((await send().expect(422)).body.fields).toEqual({ photo: FOOD_WORDS.photoMissing });
  }
  await download(store).expect(200);
});

it('keeps no photo that was replaced, removed, or whose item or category went', async () => {
  const [adobo, lumpia] = partner.items.map(({ id }) => `/store/items/${id}`);
  const { body: first } = await upload(photo).expect(200);
  await Promise.all(
    ['/store', '/store', adobo, adobo, lumpia].map((path) => upload(photo, path).expect(200)),
  );
  await download(first).expect(404);
  expect(await keptFor(partner)).toBe(3);

  await partner.delete('/store/photo').expect(200);
  await partner.delete(adobo).expect(204);
  await partner.delete(`/store/categories/${partner.category.id}`).expect(204);
  expect(await keptFor(partner)).toBe(0);
});

it('keeps nothing of a photo sent for another partner’s item', async () => {
  const rival = await openRestaurant(server);
  await upload(photo, `/store/items/${partner.items[0].id}`, rival).expect(404);
  expect(await keptFor(rival)).toBe(0);
});

it('erases a deleted partner’s photos, store and menu', async () => {
  await partner.put('/store', { ...partner.store, name: 'Soon Gone' }).expect(200);
  await upload(photo).expect(200);
  await upload(photo, `/store/items/${partner.items[0].id}`).expect(200);
  await partner.post('/me/deletion').expect(200);

  await eventually(async () => expect(await keptFor(partner)).toBe(0));
  const stored = await server.db.collection('restaurants').findOne({ ownerId: partner.id });
  expect(stored).toMatchObject({ name: '', addressText: '', lat: 0, photoUrl: null });
  const { menu } = await server.db.collection('menus').findOne({ _id: partner.store.id });
  expect(menu).toEqual({ categories: [], items: [] });
});
