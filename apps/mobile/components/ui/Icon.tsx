import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colours, type Colour } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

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
      <MaterialIcons name={name} size={size} color={ink ?? colours[colour]} />
    </View>
  );
}
