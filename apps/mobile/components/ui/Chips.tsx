import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** One choice from a row that scrolls sideways. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm },
});
