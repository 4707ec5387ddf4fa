import { COUNTRY } from './country';

/** `110` for whole amounts and `1,250.50` otherwise. */
export function formatAmount(centavos: number): string {
  const whole = String(Math.trunc(centavos / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = centavos % 100;
  return fraction === 0 ? whole : `${whole}.${String(fraction).padStart(2, '0')}`;
}

export function formatMoney(centavos: number): string {
  return `${centavos < 0 ? '−' : ''}${COUNTRY.currencySymbol}${formatAmount(Math.abs(centavos))}`;
}
