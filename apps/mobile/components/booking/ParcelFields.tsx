import { formatMobile, type Recipient } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, FormField, MOBILE_INPUT, Notice, Text } from '@/components/ui';
import type { ParcelForm } from '@/hooks/useParcelForm';
import { typedMobile } from '@/services/typedMobile';
import { useAppSelector } from '@/store';
import { PARCEL_WORDS as WORDS } from '@/strings/booking';
import { space } from '@/theme';

export function ParcelFields({ form }: { form: ParcelForm }): ReactElement {
  const { control, setFocus, setValue } = form;
  const recent = useAppSelector((state) => state.booking.recentRecipients);
  const fill = (recipient: Recipient): void => {
    setValue('recipient.name', recipient.name, { shouldValidate: true });
    setValue('recipient.mobile', typedMobile(recipient.mobile), { shouldValidate: true });
  };
  return (
    <>
      {recent.length > 0 && (
        <View style={styles.recent}>
          <Text variant="label">{WORDS.recentRecipients}</Text>
          <View style={styles.chips}>
            {recent.map((recipient) => (
              <Chip
                key={recipient.mobile}
                icon="person"
                label={recipient.name}
                aria-label={`${recipient.name}, ${formatMobile(recipient.mobile)}`}
                onPress={() => fill(recipient)}
              />
            ))}
          </View>
        </View>
      )}
      <FormField
        control={control}
        name="recipient.name"
        label={WORDS.name}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('recipient.mobile')}
      />
      <FormField
        {...MOBILE_INPUT}
        control={control}
        name="recipient.mobile"
        label={WORDS.mobile}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormField
        control={control}
        name="description"
        label={WORDS.description}
        placeholder={WORDS.descriptionHint}
        enterKeyHint="done"
      />
      <Notice tone="neutral" icon="block" title={WORDS.barredTitle} message={WORDS.barred} />
      <Text variant="secondary">{WORDS.senderPays}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  recent: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
