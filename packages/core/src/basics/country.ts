/** Everything that differs from one country to the next, wording aside. */
export interface CountryProfile {
  name: string;
  isoCode: string;
  locale: string;
  timeZone: string;
  currencySymbol: string;
  /** What people write before or after an amount, in lower case. */
  currencyMarks: readonly string[];
  /** Fares are rounded up to a multiple of this. */
  fareStepCentavos: number;
  dialCode: string;
  mobileDigits: number;
  mobileFirstDigits: string;
  mobileGroups: readonly number[];
  drivesOnRight: boolean;
  /** West, south, east, north. */
  bounds: readonly [number, number, number, number];
  /** Where a map opens when nothing is known about its user. */
  centre: { lat: number; lng: number };
}

export const COUNTRY: CountryProfile = {
  name: 'Philippines',
  isoCode: 'PH',
  locale: 'en-PH',
  timeZone: 'Asia/Manila',
  currencySymbol: '₱',
  currencyMarks: ['₱', 'php.', 'php', 'pesos', 'peso', 'piso', 'p'],
  fareStepCentavos: 100,
  dialCode: '63',
  mobileDigits: 10,
  mobileFirstDigits: '89',
  mobileGroups: [3, 3, 4],
  drivesOnRight: true,
  bounds: [116, 4, 127, 22],
  centre: { lat: 14.5826, lng: 120.9787 },
};
