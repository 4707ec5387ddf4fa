import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '@/assets/icons.json';
import font from '@/assets/icons.ttf';
import { colours, type Colour } from '@/theme';

/** The Material icons in use. After writing a new name, run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'icons', font);

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour value, such as a tone's ink, in place of a named colour. */
  ink?: string;
}

/** Decorative: the control or text beside it carries the label. Holds its room while loading. */
export function Icon({ name, size = 24, colour = 'strong', ink }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={ink ?? colours[colour]} />
    </View>
  );
}
