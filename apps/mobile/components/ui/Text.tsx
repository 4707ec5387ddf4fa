import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colours, type, type Colour, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  centred?: boolean;
  /** Marks a heading for screen readers: 1 for the page, 2 for a section. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour,
  centred,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        type[variant],
        colour && { color: colours[colour] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
