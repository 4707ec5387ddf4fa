import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '@/theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.thumb]}
          >
            <Text variant="label" colour={chosen ? 'primary' : 'secondary'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.base,
    backgroundColor: colours.rule,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.thumb,
  },
  thumb: { backgroundColor: colours.surface, ...shadows.card },
});
