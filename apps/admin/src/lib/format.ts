import { COUNTRY } from '@frp/core';

const dateTime = new Intl.DateTimeFormat(COUNTRY.locale, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** In the reader's own time zone. */
export const formatDateTime = (iso: string): string => dateTime.format(new Date(iso));

export const formatFigure = (value: number, maximumFractionDigits = 0): string =>
  value.toLocaleString(COUNTRY.locale, { maximumFractionDigits });
