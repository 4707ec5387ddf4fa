import { AddressPayload } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, FormField, Icon, IconButton, ListRow, Screen, SubmitButton } from '@/components/ui';
import { useAddresses, useSaveAddress } from '@/hooks/addresses';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { isSameSpot, splitLabel, withNote } from '@/services/places';
import type { NotedPlace } from '@/store/booking';
import { PLACE_WORDS as WORDS } from '@/strings/places';
import { space, TOUCH } from '@/theme';
import { savedIcon } from './placeIcons';

interface SaveButtonProps {
  place: NotedPlace;
  onSave: (place: NotedPlace) => void;
}

export function SaveButton({ place, onSave }: SaveButtonProps): ReactElement {
  const saved = useAddresses().data?.find((address) => isSameSpot(address, place.point));
  if (saved) {
    return (
      <View accessible role="img" aria-label={WORDS.savedAs(saved.label)} style={styles.saved}>
        <Icon name="bookmark" colour="primary" />
      </View>
    );
  }
  const label = WORDS.save(splitLabel(place.point.text).name);
  return (
    <IconButton
      icon="bookmark-border"
      colour="secondary"
      label={label}
      onPress={() => onSave(place)}
    />
  );
}

interface SavePlaceProps {
  place: NotedPlace;
  onClose: () => void;
}

export function SavePlace({ place: { point, note }, onClose }: SavePlaceProps): ReactElement {
  const { mutateAsync } = useSaveAddress();
  const text = withNote(point, note);
  const form = useSubmitForm<AddressPayload, AddressPayload>(
    payloadResolver(AddressPayload),
    { ...point, text, label: '' },
    (address) => mutateAsync(address).then(onClose),
  );
  return (
    <Screen
      title={WORDS.saveTitle}
      onBack={onClose}
      footer={<SubmitButton form={form} label={WORDS.saveAction} />}
    >
      <ListRow icon="place" title={splitLabel(text).name} subtitle={splitLabel(text).area} />
      <FormField
        control={form.control}
        name="label"
        label={WORDS.saveName}
        onSubmitEditing={form.submit}
      />
      <View style={styles.names}>
        {WORDS.saveNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon={savedIcon(name)}
            onPress={() => form.setValue('label', name, { shouldValidate: true })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saved: { width: TOUCH, alignItems: 'center' },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
