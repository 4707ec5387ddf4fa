import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { SwitchMark } from './SwitchMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  'aria-label'?: string;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  caption,
  value,
  onChange,
  ...rest
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      {...rest}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {!!caption && <Text variant="secondary">{caption}</Text>}
      </View>
      <View aria-hidden style={[styles.mark, rest.disabled && styles.disabled]}>
        <SwitchMark on={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  mark: { pointerEvents: 'none' },
  disabled: { opacity: 0.4 },
});
