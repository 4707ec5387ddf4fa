import { RUSH_HOURS } from '@frp/core';
import { DateTime } from 'luxon';

const FRIDAY = 5;
/** Every zone's offset is a whole number of these, so the local hour cannot change within one. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** Reading the time in a zone costs more than the rest of an estimated route together. */
const lastAnswers = new Map<string, { quarter: number; rush: boolean }>();

export function isRushHour(at: Date, timeZone: string): boolean {
  const quarter = Math.floor(at.getTime() / QUARTER_HOUR_MS);
  const last = lastAnswers.get(timeZone);
  if (last?.quarter === quarter) return last.rush;
  const { weekday, hour } = DateTime.fromJSDate(at, { zone: timeZone });
  const rush = weekday <= FRIDAY && RUSH_HOURS.some(({ from, to }) => hour >= from && hour < to);
  lastAnswers.set(timeZone, { quarter, rush });
  return rush;
}
