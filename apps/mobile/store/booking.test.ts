import { CUBAO, MEGAMALL, MOA } from '@/test/booking';
import { blankBooking, bookingReducer, endChosen, orderPlaced } from './booking';
import { placeUsed, tripChanged } from './booking';

const after = (...actions) => actions.reduce(bookingReducer, blankBooking);
const dropAt = (point, note?) =>
  endChosen({ type: 'ride', end: 'dropoff', place: { point, note } });
const noted = (note) => tripChanged({ type: 'ride', note });

test('a place takes its line of the note with it, and leaves what the customer wrote', () => {
  const first = [noted('Red gate'), dropAt(MEGAMALL, 'Blk 5 Lot 12')];
  expect(after(...first).ride.note).toBe('Blk 5 Lot 12\nRed gate');
  expect(after(...first, dropAt(MOA, 'Unit 4B')).ride.note).toBe('Unit 4B\nRed gate');
  expect(after(...first, dropAt(MOA)).ride.note).toBe('Red gate');
});

test('a line that the customer reworded stays when its place changes', () => {
  const state = after(dropAt(MEGAMALL, 'Blk 5'), noted('Blk 5, ring twice'), dropAt(MOA));
  expect(state.ride.note).toBe('Blk 5, ring twice');
});

test('recent places run newest first, each once, and are bounded', () => {
  const uses = [CUBAO, MOA, CUBAO].map((point) => placeUsed({ point }));
  expect(after(...uses).recentPlaces).toEqual([{ point: CUBAO }, { point: MOA }]);
  const many = Array.from({ length: 30 }, (_, n) => placeUsed({ point: { ...MOA, lat: 10 + n } }));
  expect(after(...many).recentPlaces).toHaveLength(8);
});

test('an order empties its own form, but a retry of an old one does not', () => {
  const payload = { quoteId: 'q', paymentMethod: 'cash' } as const;
  const placed = (type, more?) => orderPlaced({ type, payload: { ...payload, ...more } });
  expect(after(dropAt(MOA), placed('ride')).ride.dropoff).toBeNull();
  expect(after(dropAt(MOA), placed('parcel')).ride.dropoff.point).toEqual(MOA);
  expect(after(dropAt(MOA), placed('ride', { retryOf: 'o' })).ride.dropoff.point).toEqual(MOA);
});
