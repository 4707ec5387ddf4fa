export const colours = {
  primary: '#2E7D32',
  primaryDark: '#00592D',
  primaryTint: '#E8F5E8',
  onPrimary: '#FFFFFF',
  /** Too light for text: use it as a fill under `strong`. */
  accent: '#FFC107',
  danger: '#B42318',
  dangerTint: '#FFF5F5',

  strong: '#181B1A',
  body: '#333333',
  secondary: '#666666',

  surface: '#FFFFFF',
  page: '#F5F5F5',
  mint: '#F7FDFA',
  rule: '#F0F0F0',
  border: '#E0E0E0',
  /** For a line that is all that marks a control. */
  outline: '#6B7280',
  scrim: 'rgba(24, 27, 26, 0.5)',

  pinStore: '#FF5722',
  pinDriver: '#1976D2',
} as const;

export type Colour = keyof typeof colours;

/** Tints for badges and notices, each with a text colour that passes AA on it. */
export const tones = {
  neutral: { fill: colours.rule, ink: colours.body },
  waiting: { fill: '#FFF4E6', ink: '#B54708' },
  cooking: { fill: '#FEF3C7', ink: '#B54708' },
  info: { fill: '#E0F2FE', ink: '#2A31D8' },
  moving: { fill: '#DBEAFE', ink: '#2A31D8' },
  success: { fill: '#D1FAE5', ink: colours.primaryDark },
  danger: { fill: '#FEE2E2', ink: colours.danger },
} as const;

export type Tone = keyof typeof tones;
