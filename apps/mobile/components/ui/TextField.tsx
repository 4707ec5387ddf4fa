import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { COMMON } from '@/strings/common';
import { colours, NO_FOCUS_RING, radius, space, type } from '@/theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as a search box does. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Fixed text before what is typed: a dial code or a currency sign. */
  prefix?: string;
  trailing?: ReactNode;
  /** Hides what is typed, with a button to show it. */
  password?: boolean;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  trailing,
  password,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} colour="secondary" />}
        {!!prefix && <Text variant="strong">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note && noteId}
          accessibilityHint={note}
          placeholderTextColor={colours.secondary}
          {...(password && { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {password && (
          <IconButton
            icon={shown ? 'visibility-off' : 'visibility'}
            label={shown ? COMMON.hidePassword : COMMON.showPassword}
            colour="secondary"
            onPress={() => setShown(!shown)}
          />
        )}
        {trailing}
      </View>
      {!!error && <FieldError id={noteId} message={error} />}
      {!error && !!hint && (
        <Text id={noteId} variant="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.base,
    backgroundColor: colours.page,
  },
  focused: {
    borderColor: colours.primary,
    backgroundColor: colours.surface,
    boxShadow: `0 0 0 1px ${colours.primary}`,
  },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: type.body.fontSize,
    color: colours.strong,
    // The box shows the focus, in place of the browser's ring around the bare input.
    ...NO_FOCUS_RING,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
});
