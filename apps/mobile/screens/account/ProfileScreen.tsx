import { formatMobile, ProfilePayload, type User } from '@frp/core';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { ContactFields } from '@/components/account/ContactFields';
import { VehicleFields } from '@/components/account/VehicleFields';
import { DiscardGuard, MOBILE_INPUT, Notice, Screen, SubmitButton, toast } from '@/components/ui';
import { useSaveProfile } from '@/hooks/account';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { goBack } from '@/hooks/navigation';
import { useUser } from '@/hooks/session';
import { ACCOUNT } from '@/strings/account';
import { COMMON } from '@/strings/common';

const valuesOf = ({ name, mobile, email, vehicleType, plate }: User): ProfilePayload => ({
  name,
  mobile: formatMobile(mobile).slice(MOBILE_INPUT.prefix.length).trim(),
  email,
  vehicleType,
  plate,
});

export function ProfileScreen(): ReactElement {
  const user = useUser();
  const save = useSaveProfile();
  const form = useSubmitForm(payloadResolver(ProfilePayload), valuesOf(user), save.mutateAsync);
  const { isDirty, dirtyFields } = form.formState;

  // Leaves from an effect, so that the guard has been lifted first.
  useEffect(() => {
    if (!save.isSuccess) return;
    toast(ACCOUNT.profileSaved);
    goBack();
  }, [save.isSuccess]);

  return (
    <Screen title={ACCOUNT.profile} footer={<SubmitButton form={form} label={COMMON.save} />}>
      <FormProvider {...form}>
        <ContactFields onDone={form.submit} />
        {user.role === 'driver' && <VehicleFields />}
      </FormProvider>
      {(dirtyFields.vehicleType || dirtyFields.plate) && (
        <Notice tone="waiting" message={ACCOUNT.approvalAgain} />
      )}
      <DiscardGuard when={isDirty && !save.isSuccess} />
    </Screen>
  );
}
