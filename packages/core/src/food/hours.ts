import type { OpeningHours } from './models';

export const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** A moment on a city's own clock. Day 0 is Sunday. */
export interface WallClock {
  day: number;
  hour: number;
  minute: number;
}

const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * A period belongs to the day on which it opens, even when it ends after midnight, and lasts
 * 24 hours when its times are equal. It includes its opening minute but not its closing one.
 */
function covers({ day, from, to }: OpeningHours, now: WallClock): boolean {
  const opens = minuteOfDay(from);
  const length = (minuteOfDay(to) - opens + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
  const sinceOpening = (now.day - day) * DAY_MINUTES + now.hour * 60 + now.minute - opens;
  return (sinceOpening + WEEK_MINUTES) % WEEK_MINUTES < length;
}

/** The closed switch wins over the hours, and a day without hours is a closed day. */
export function isOpenAt(
  store: { open: boolean; hours: readonly OpeningHours[] },
  now: WallClock,
): boolean {
  return store.open && store.hours.some((period) => covers(period, now));
}
