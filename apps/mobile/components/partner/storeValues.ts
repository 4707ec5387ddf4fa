import { accept, formatTimeOfDay, MENU_LIMITS, readPayload, refuse } from '@frp/core';
import { StorePayload, typedTime, WEEK_DAYS } from '@frp/core';
import type { FieldErrors, LatLng, Reading, Restaurant } from '@frp/core';
import type { StoreEdit } from '@/hooks/ownStore';
import { hoursOf, schedulesOf, type Schedule } from '@/services/food/schedules';
import type { PhotoEdit } from '@/services/photos';
import { HOURS_WORDS, STORE_WORDS } from '@/strings/partner';

/** The store form, as typed. */
export interface StoreValues {
  name: string;
  addressText: string;
  pin: LatLng | null;
  schedules: Schedule[];
  photo: PhotoEdit;
}

const asTyped = ({ days, from, to }: Schedule): Schedule => ({
  days,
  from: formatTimeOfDay(from),
  to: formatTimeOfDay(to),
});

export const usualSchedule = (days: number[]): Schedule =>
  asTyped({ days, from: '08:00', to: '20:00' });

export const storeValues = (store: Restaurant | null): StoreValues => ({
  name: store?.name ?? '',
  addressText: store?.addressText ?? '',
  pin: store && { lat: store.lat, lng: store.lng },
  schedules: store ? schedulesOf(store.hours).map(asTyped) : [usualSchedule([...WEEK_DAYS])],
  photo: 'keep',
});

export function readStore(values: StoreValues, open: boolean): Reading<StoreEdit, FieldErrors> {
  const errors: FieldErrors = {};
  const timeAt = (field: string, typed: string): string => {
    const time = typedTime(typed);
    if (!time.ok) errors[field] = time.error;
    return time.ok ? time.value : typed;
  };
  const hours = hoursOf(
    values.schedules.map(({ days, from, to }, index) => {
      const row = `schedules.${index}`;
      if (days.length === 0) errors[`${row}.days`] = HOURS_WORDS.noDays;
      return { days, from: timeAt(`${row}.from`, from), to: timeAt(`${row}.to`, to) };
    }),
  );
  if (hours.length > MENU_LIMITS.openingPeriods) errors['schedules.0.days'] = HOURS_WORDS.tooMany;
  if (!values.pin) errors.pin = STORE_WORDS.pinMissing;

  const store = readPayload(StorePayload, { ...values, ...values.pin, hours, open });
  if (!store.ok) return refuse({ ...store.error, ...errors });
  return Object.keys(errors).length > 0
    ? refuse(errors)
    : accept({ store: store.value, photo: values.photo });
}
