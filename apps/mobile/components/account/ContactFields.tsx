import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField, MOBILE_INPUT } from '@/components/ui';
import { ACCOUNT } from '@/strings/account';

export interface ContactValues {
  name: string;
  mobile: string;
  email: string;
}

export function ContactFields({ onDone }: { onDone: () => void }): ReactElement {
  const { control, setFocus } = useFormContext<ContactValues>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={ACCOUNT.name}
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('mobile')}
      />
      <FormField
        {...MOBILE_INPUT}
        control={control}
        name="mobile"
        label={ACCOUNT.mobile}
        placeholder={ACCOUNT.mobileExample}
        autoComplete="tel"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={ACCOUNT.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onDone}
      />
    </>
  );
}
