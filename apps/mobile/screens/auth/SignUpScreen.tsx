import { SignUpPayload, type SignUpRole } from '@frp/core';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { ContactFields } from '@/components/account/ContactFields';
import { NEW_PASSWORD_INPUT } from '@/components/account/inputs';
import { VehicleFields } from '@/components/account/VehicleFields';
import {
  ChoiceTiles,
  DiscardGuard,
  FormField,
  Notice,
  Screen,
  SubmitButton,
  type Tile,
} from '@/components/ui';
import { useSignIn } from '@/hooks/account';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { AUTH } from '@/strings/auth';

const ROLES: Tile<SignUpRole>[] = [
  { value: 'customer', label: AUTH.roles.customer, icon: 'person' },
  { value: 'driver', label: AUTH.roles.driver, icon: 'two-wheeler' },
  { value: 'restaurant', label: AUTH.roles.restaurant, icon: 'storefront' },
];

const BLANK: SignUpPayload = {
  role: 'customer',
  name: '',
  mobile: '',
  email: '',
  password: '',
  vehicleType: 'motorbike',
  plate: '',
};

export function SignUpScreen(): ReactElement {
  const form = useSubmitForm(payloadResolver(SignUpPayload), BLANK, useSignIn('/auth/signup'));
  const { field: role } = useController({ control: form.control, name: 'role' });
  return (
    <Screen title={AUTH.signUpTitle} footer={<SubmitButton pill form={form} label={AUTH.signUp} />}>
      <FormProvider {...form}>
        <ChoiceTiles
          showLabel
          label={AUTH.role}
          options={ROLES}
          value={role.value}
          onChange={role.onChange}
        />
        <Notice tone="neutral" message={AUTH.roleNotes[role.value]} />
        <ContactFields onDone={() => form.setFocus('password')} />
        <FormField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={AUTH.password}
          onSubmitEditing={form.submit}
        />
        {role.value === 'driver' && <VehicleFields />}
      </FormProvider>
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  );
}
