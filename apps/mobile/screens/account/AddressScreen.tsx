import { AddressPayload, COUNTRY, type Address, type Point } from '@frp/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditGuard } from '@/components/account/EditGuard';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Button, FormField, LoadingState, Screen, SubmitButton } from '@/components/ui';
import { useAddresses, useSaveAddress } from '@/hooks/addresses';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { goBack } from '@/hooks/navigation';
import { withNote } from '@/services/places';
import { ADDRESSES } from '@/strings/account';
import { COMMON } from '@/strings/common';

const BLANK: AddressPayload = { label: '', text: '', ...COUNTRY.centre };

function AddressForm({ address }: { address?: Address }): ReactElement {
  const save = useSaveAddress();
  const form = useSubmitForm(payloadResolver(AddressPayload), address ?? BLANK, (payload) =>
    save.mutateAsync({ ...payload, id: address?.id }),
  );
  const { isDirty } = form.formState;
  const [picking, setPicking] = useState(!address);
  const [place, setPlace] = useState<Point | undefined>(address);

  const pick = (point: Point, note?: string): void => {
    const text = withNote(point, note);
    form.reset({ ...form.getValues(), ...point, text }, { keepDefaultValues: true });
    setPlace(point);
    setPicking(false);
  };
  const closePicker = (): void => {
    setPicking(false);
    if (!place) goBack();
  };

  return (
    <Screen
      title={address ? ADDRESSES.edit : ADDRESSES.add}
      footer={<SubmitButton form={form} label={COMMON.save} />}
    >
      <FormField
        control={form.control}
        name="label"
        label={ADDRESSES.label}
        placeholder={ADDRESSES.labelExample}
      />
      <FormField
        multiline
        control={form.control}
        name="text"
        label={ADDRESSES.text}
        hint={ADDRESSES.textHint}
      />
      <Button
        variant="tonal"
        icon="place"
        label={ADDRESSES.changePlace}
        onPress={() => setPicking(true)}
      />
      <PlacePicker
        visible={picking}
        title={ADDRESSES.pick}
        near={place}
        onPick={pick}
        onClose={closePicker}
      />
      <EditGuard dirty={isDirty} saved={save.isSuccess && ADDRESSES.saved} />
    </Screen>
  );
}

/** Edits the address named by `id`, or adds one. */
export function AddressScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { data, isPending } = useAddresses();
  if (!id) return <AddressForm />;
  if (isPending) return <LoadingState />;
  const address = data?.find((saved) => saved.id === id);
  return address ? <AddressForm address={address} /> : <Redirect href="/addresses" />;
}
