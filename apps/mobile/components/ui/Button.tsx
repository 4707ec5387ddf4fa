import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, space, TOUCH, type Colour } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onPrimary', box: { backgroundColor: colours.primary } },
  tonal: { ink: 'primaryDark', box: { backgroundColor: colours.primaryTint } },
  plain: { ink: 'primary', box: {} },
  danger: {
    ink: 'danger',
    box: { backgroundColor: colours.dangerTint, borderWidth: 1, borderColor: colours.danger },
  },
} satisfies Record<string, { ink: Colour; box: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Stands at the right, with the label at the left: a price, say. */
  detail?: string;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  pill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  detail,
  busy = false,
  disabled = false,
  compact,
  pill,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const ink = disabled ? 'secondary' : VARIANTS[variant].ink;
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        VARIANTS[variant].box,
        compact && styles.compact,
        pill && styles.pill,
        busy && styles.busy,
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {!busy && icon && <Icon name={icon} size={20} colour={ink} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        colour={ink}
        centred={!detail}
        style={[styles.label, !!detail && styles.leading]}
      >
        {label}
      </Text>
      {!!detail && (
        <Text variant="bar" colour={ink}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.base,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.md },
  pill: { borderRadius: 27 },
  busy: { opacity: 0.6 },
  disabled: { backgroundColor: colours.border, borderColor: colours.border },
  label: { flexShrink: 1 },
  leading: { flexGrow: 1 },
});
