import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '@/strings/common';
import { colours, radius } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, for the buttons' labels. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 0, max, onChange }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tonal"
        label={COMMON.fewer(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" centred aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="tonal"
        label={COMMON.more(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.full,
    backgroundColor: colours.primaryTint,
  },
  count: { minWidth: 20 },
});
