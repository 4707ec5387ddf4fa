import type { TextStyle } from 'react-native';
import { colours } from './colours';
import { textSize } from './textSize';

const face = (
  size: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  color: string,
): TextStyle => ({ fontSize: textSize(size), lineHeight: textSize(line), fontWeight, color });

export const type = {
  hero: face(32, 40, '700', colours.strong),
  title: face(28, 34, '700', colours.strong),
  heading: face(24, 30, '700', colours.strong),
  section: face(20, 26, '700', colours.strong),
  bar: face(18, 24, '600', colours.strong),
  strong: face(16, 22, '600', colours.strong),
  body: face(16, 22, '400', colours.body),
  label: face(14, 20, '600', colours.strong),
  secondary: face(14, 20, '400', colours.secondary),
  caption: face(12, 16, '500', colours.secondary),
} as const;

export type TextVariant = keyof typeof type;
