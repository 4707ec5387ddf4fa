import type { Restaurant } from '@frp/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormField, Screen, SubmitButton, Text, toast } from '@/components/ui';
import { readerResolver, useSubmitForm } from '@/hooks/form';
import { useSaveStore, type StoreEdit } from '@/hooks/ownStore';
import { HOURS_WORDS, STORE_WORDS as WORDS } from '@/strings/partner';
import { HoursFields } from './HoursFields';
import { PhotoField } from './PhotoField';
import { PinField } from './PinField';
import { StoreSwitch } from './StoreSwitch';
import { readStore, storeValues, type StoreValues } from './storeValues';

export function StoreForm({ store }: { store: Restaurant | null }): ReactElement {
  const save = useSaveStore();
  const form = useSubmitForm<StoreValues, StoreEdit>(
    readerResolver((values) => readStore(values, store?.open ?? true)),
    storeValues(store),
    async (edit) => {
      await save.mutateAsync(edit);
      form.setValue('photo', 'keep');
      toast(WORDS.saved);
    },
  );
  const { control } = form;

  return (
    <Screen large title={WORDS.title} footer={<SubmitButton form={form} label={WORDS.save} />}>
      {store && <StoreSwitch store={store} />}
      <FormField control={control} name="name" label={WORDS.name} autoCapitalize="words" />
      <Controller
        control={control}
        name="pin"
        render={({ field, fieldState }) => (
          <PinField
            pin={field.value}
            error={fieldState.error?.message}
            onPick={({ text, lat, lng }, directions) => {
              field.onChange({ lat, lng });
              if (form.getValues('addressText').trim()) return;
              const address = directions ? `${directions}, ${text}` : text;
              form.setValue('addressText', address, { shouldValidate: true });
            }}
          />
        )}
      />
      <FormField
        control={control}
        name="addressText"
        label={WORDS.address}
        hint={WORDS.addressHint}
      />
      <Text heading={2} variant="section">
        {HOURS_WORDS.title}
      </Text>
      <HoursFields control={control} />
      <Text heading={2} variant="section">
        {WORDS.photo}
      </Text>
      <Controller
        control={control}
        name="photo"
        render={({ field: { value, onChange }, fieldState }) => (
          <PhotoField
            shape="cover"
            savedUrl={store?.photoUrl}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Screen>
  );
}
