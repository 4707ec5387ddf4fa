import { ProfilePayload, type User } from '@frp/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { ContactFields } from '@/components/account/ContactFields';
import { EditGuard } from '@/components/account/EditGuard';
import { VehicleFields } from '@/components/account/VehicleFields';
import { Notice, Screen, SubmitButton } from '@/components/ui';
import { useSaveProfile } from '@/hooks/account';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { useUser } from '@/hooks/session';
import { typedMobile } from '@/services/typedMobile';
import { ACCOUNT } from '@/strings/account';
import { COMMON } from '@/strings/common';

const valuesOf = ({ name, mobile, email, vehicleType, plate }: User): ProfilePayload => ({
  name,
  mobile: typedMobile(mobile),
  email,
  vehicleType,
  plate,
});

export function ProfileScreen(): ReactElement {
  const user = useUser();
  const save = useSaveProfile();
  const form = useSubmitForm(payloadResolver(ProfilePayload), valuesOf(user), save.mutateAsync);
  const { isDirty, dirtyFields } = form.formState;
  return (
    <Screen title={ACCOUNT.profile} footer={<SubmitButton form={form} label={COMMON.save} />}>
      <FormProvider {...form}>
        <ContactFields onDone={form.submit} />
        {user.role === 'driver' && <VehicleFields />}
      </FormProvider>
      {(dirtyFields.vehicleType || dirtyFields.plate) && (
        <Notice tone="waiting" message={ACCOUNT.approvalAgain} />
      )}
      <EditGuard dirty={isDirty} saved={save.isSuccess && ACCOUNT.profileSaved} />
    </Screen>
  );
}
