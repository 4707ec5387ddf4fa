import { WEEK_DAYS } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, Text, Touchable } from '@/components/ui';
import { DAY_NAMES, shortDay } from '@/strings/food';
import { HOURS_WORDS } from '@/strings/partner';
import { colours, radius, space } from '@/theme';

interface DayTogglesProps {
  days: number[];
  onChange: (days: number[]) => void;
  error: string | undefined;
}

export function DayToggles({ days, onChange, error }: DayTogglesProps): ReactElement {
  const toggle = (toggled: number): void =>
    onChange(WEEK_DAYS.filter((day) => days.includes(day) !== (day === toggled)));
  return (
    <>
      <View role="group" aria-label={HOURS_WORDS.days} style={styles.days}>
        {WEEK_DAYS.map((day) => {
          const on = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={DAY_NAMES[day]}
              aria-checked={on}
              onPress={() => toggle(day)}
              style={[styles.day, on && styles.on]}
            >
              <Text variant="label" colour={on ? 'onPrimary' : 'secondary'}>
                {shortDay(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!!error && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.base,
    backgroundColor: colours.page,
  },
  on: { backgroundColor: colours.primary },
});
