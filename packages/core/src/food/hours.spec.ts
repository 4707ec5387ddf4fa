import fc from 'fast-check';
import { isOpenAt, WEEK_DAYS } from './hours';

const at = (day, time) => ({ day, hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) });
const store = (...hours) => ({ open: true, hours });

const pad = (value) => String(value).padStart(2, '0');
const times = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 1, 30, 59))
  .map(([hour, minute]) => `${pad(hour)}:${pad(minute)}`);
const periods = fc.record({ day: fc.nat(6), from: times, to: times });
const seeded = { seed: 6, numRuns: 2000 };

describe('opening hours', () => {
  it.each([
    ['07:59', false],
    ['08:00', true],
    ['16:59', true],
    ['17:00', false],
  ])('08:00–17:00 at %s is open: %s', (time, open) => {
    expect(isOpenAt(store({ day: 5, from: '08:00', to: '17:00' }), at(5, time))).toBe(open);
  });

  it('gives the small hours to the day that opened, across the end of the week', () => {
    const saturdayNight = store({ day: 6, from: '18:00', to: '02:00' });
    expect(isOpenAt(saturdayNight, at(0, '01:59'))).toBe(true);
    expect(isOpenAt(saturdayNight, at(0, '02:00'))).toBe(false);
    expect(isOpenAt(saturdayNight, at(6, '01:00'))).toBe(false);
  });

  it('agrees with reading the times as text, day by day', () => {
    const byText = ({ day, from, to }, today, time) =>
      from < to
        ? today === day && time >= from && time < to
        : (today === day && time >= from) || (today === (day + 1) % 7 && time < to);
    fc.assert(
      fc.property(fc.array(periods, { maxLength: 6 }), fc.nat(6), times, (hours, day, time) => {
        expect(isOpenAt(store(...hours), at(day, time))).toBe(
          hours.some((period) => byText(period, day, time)),
        );
      }),
      seeded,
    );
  });

  it('never closes with equal times every day, unless switched off', () => {
    fc.assert(
      fc.property(times, fc.nat(6), times, fc.boolean(), (edge, day, time, open) => {
        const hours = WEEK_DAYS.map((each) => ({ day: each, from: edge, to: edge }));
        expect(isOpenAt({ open, hours }, at(day, time))).toBe(open);
      }),
      seeded,
    );
  });
});
