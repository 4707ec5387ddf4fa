import fc from 'fast-check';
import { FOOD_WORDS } from '../wording/food';
import { clockTime, formatTimeOfDay, typedTime } from './time-of-day';

describe('a typed time', () => {
  it.each([
    ['8am', '08:00'],
    ['8:30 a.m.', '08:30'],
    ['830 PM', '20:30'],
    ['5.30pm', '17:30'],
    ['12 AM', '00:00'],
    ['12nn', '12:00'],
    ['12 MN', '00:00'],
    ['08:00', '08:00'],
    ['1730', '17:30'],
    ['24:00', '00:00'],
  ])('%s is %s', (typed, value) => {
    expect(typedTime(typed)).toEqual({ ok: true, value });
  });

  it.each(['5', '5:00', '10:00', '12'])('%s could be morning or evening', (typed) => {
    expect(typedTime(typed)).toEqual({ ok: false, error: FOOD_WORDS.timeAmbiguous });
  });

  it.each(['', 'open', '25:00', '24:30', '8:60 am', '13 pm', '0 am', '3nn', '8-5', null])(
    '%s is refused',
    (typed) => {
      expect(typedTime(typed)).toEqual({ ok: false, error: FOOD_WORDS.timeUnreadable });
    },
  );

  it('reads back every time that it shows', () => {
    for (let minute = 0; minute < 24 * 60; minute += 1) {
      const value = new Date(minute * 60_000).toISOString().slice(11, 16);
      expect(typedTime(formatTimeOfDay(value))).toEqual({ ok: true, value });
    }
  });

  it('gives only times that the API takes', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,3}[:.]?\d{0,2} ?(am|pm|nn|mn)?$/), (typed) => {
        const time = typedTime(typed);
        return !time.ok || clockTime(time.value).ok;
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
