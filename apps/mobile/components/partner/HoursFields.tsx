import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FormField, IconButton, Text } from '@/components/ui';
import type { StoreEdit } from '@/hooks/ownStore';
import { HOURS_WORDS as WORDS } from '@/strings/partner';
import { colours, space } from '@/theme';
import { DayToggles } from './DayToggles';
import { usualSchedule, type StoreValues } from './storeValues';

interface HoursFieldsProps {
  control: Control<StoreValues, unknown, StoreEdit>;
}

export function HoursFields({ control }: HoursFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'schedules' });
  return (
    <>
      <Text variant="secondary">{fields.length > 0 ? WORDS.hint : WORDS.none}</Text>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.schedule}>
          <Controller
            control={control}
            name={`schedules.${index}.days`}
            render={({ field, fieldState: { error } }) => (
              <DayToggles days={field.value} onChange={field.onChange} error={error?.message} />
            )}
          />
          <View style={styles.times}>
            {(['from', 'to'] as const).map((edge) => (
              <FormField
                key={edge}
                control={control}
                name={`schedules.${index}.${edge}`}
                label={WORDS[edge]}
                autoCapitalize="characters"
                autoCorrect={false}
                selectTextOnFocus
                style={styles.time}
              />
            ))}
            {fields.length > 1 && (
              <IconButton
                icon="delete-outline"
                label={WORDS.remove}
                onPress={() => remove(index)}
                style={styles.remove}
              />
            )}
          </View>
        </View>
      ))}
      <Button
        compact
        variant="plain"
        icon="add"
        label={WORDS.add}
        onPress={() => append(usualSchedule([]), { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  schedule: {
    gap: space.md,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colours.rule,
  },
  times: { flexDirection: 'row', gap: space.sm },
  time: { flex: 1 },
  remove: { alignSelf: 'flex-end' },
});
