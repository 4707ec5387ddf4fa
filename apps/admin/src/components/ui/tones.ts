export const TONES = {
  good: 'bg-brand-tint text-brand-deep',
  caution: 'bg-caution-tint text-caution',
  danger: 'bg-danger-tint text-danger',
  info: 'bg-info-tint text-info',
  plain: 'bg-fill text-body',
} as const;

export type Tone = keyof typeof TONES;
