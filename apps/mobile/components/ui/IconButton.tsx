import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, shadows, TOUCH, type Colour } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INKS = {
  plain: 'strong',
  floating: 'strong',
  tonal: 'primary',
  filled: 'onPrimary',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for use over a map or a photo. */
  variant?: keyof typeof INKS;
  colour?: Colour;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  colour = INKS[variant],
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.disc, styles[variant], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  floating: { backgroundColor: colours.surface, ...shadows.floating },
  tonal: { backgroundColor: colours.primaryTint },
  filled: { backgroundColor: colours.primary },
  disabled: { opacity: 0.4 },
});
