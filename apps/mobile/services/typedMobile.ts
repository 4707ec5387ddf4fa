import { COUNTRY, formatMobile } from '@frp/core';

/** A stored number as it stands in a field that already shows the dial code: `917 123 4567`. */
export const typedMobile = (stored: string): string =>
  formatMobile(stored).replace(`+${COUNTRY.dialCode}`, '').trim();
