export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { thumb: 8, base: 12, photo: 16, bar: 20, sheet: 24, full: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.2)' },
  sheet: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.1)' },
} as const;

/** Keeps the app phone-shaped on a tablet or in a wide browser window. */
export const COLUMN = { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const NO_FOCUS_RING = { outlineStyle: 'solid', outlineWidth: 0 } as const;
