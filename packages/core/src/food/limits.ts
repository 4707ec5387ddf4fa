export const MENU_LIMITS = {
  categories: 50,
  items: 500,
  descriptionChars: 300,
  sortMax: 1_000_000,
  /** Four sittings a day. */
  openingPeriods: 28,
} as const;
