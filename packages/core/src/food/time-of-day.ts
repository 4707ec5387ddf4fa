import { accept, dropUnseen, refuse, type Reader } from '../input';
import { FOOD_WORDS as WORDS } from '../wording/food';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `HH:mm`, as the API takes a time. `24:00` is kept as `00:00`. */
export const clockTime: Reader<string> = (input) => {
  if (input === '24:00') return accept('00:00');
  return typeof input === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(input)
    ? accept(input)
    : refuse(WORDS.notClockTime);
};

const TYPED = /^(\d{1,2})(?::?([0-5]\d))?(am?|pm?|nn|noon|mn|midnight)?$/;

/** A time as people type it (`8am`, `5:30 PM`, `17:30`, `12nn`). Gives `HH:mm`. */
export const typedTime: Reader<string> = (input) => {
  const typed = typeof input === 'string' ? dropUnseen(input).normalize('NFKC') : '';
  const [, digits, minutes = '00', suffix] =
    TYPED.exec(typed.toLowerCase().replace(/[\s.]/g, '')) ?? [];
  const hour = Number(digits);
  if (digits === undefined) return refuse(WORDS.timeUnreadable);

  const onTwelveHourDial = hour >= 1 && hour <= 12;
  if (suffix === undefined) {
    if (onTwelveHourDial && !digits.startsWith('0')) return refuse(WORDS.timeAmbiguous);
    const time = clockTime(`${twoDigits(hour)}:${minutes}`);
    return time.ok ? time : refuse(WORDS.timeUnreadable);
  }
  const namesTwelve = /^[nm]/.test(suffix);
  if (namesTwelve ? hour !== 12 : !onTwelveHourDial) return refuse(WORDS.timeUnreadable);
  const afternoon = /^[pn]/.test(suffix);
  return accept(`${twoDigits((hour % 12) + (afternoon ? 12 : 0))}:${minutes}`);
};

/** `17:30` as `5:30 PM`. */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
