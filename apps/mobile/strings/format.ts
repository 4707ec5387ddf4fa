import { COUNTRY } from '@frp/core';

// The country's zone, so that a phone set to another still agrees with the receipts.
const formatter = (parts: Intl.DateTimeFormatOptions): ((iso: string) => string) => {
  const format = new Intl.DateTimeFormat(COUNTRY.locale, { ...parts, timeZone: COUNTRY.timeZone });
  return (iso) => format.format(new Date(iso));
};

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

export const formatTime = formatter(CLOCK);
export const formatDateTime = formatter({ ...CLOCK, day: 'numeric', month: 'short' });

export const formatDistance = (metres: number): string =>
  metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${(metres / 1000).toFixed(1)} km`;
