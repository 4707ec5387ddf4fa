import { ResetConfirmPayload, ResetPayload, type ResetStarted } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { LOGIN_INPUT, NEW_PASSWORD_INPUT } from '@/components/account/inputs';
import { Button, FormField, Notice, Screen, SubmitButton, Text, toast } from '@/components/ui';
import { useSignIn } from '@/hooks/account';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { requestReset } from '@/services/auth';
import { AUTH } from '@/strings/auth';

interface Progress extends Partial<ResetStarted> {
  step: 'ask' | 'confirm';
  login: string;
}

interface StepProps extends Progress {
  onProgress: (progress: Progress) => void;
}

function AskStep({ login, onProgress }: StepProps): ReactElement {
  const toConfirm = (started?: ResetStarted): void =>
    onProgress({ ...started, step: 'confirm', login: form.getValues('login') });
  const form = useSubmitForm(payloadResolver(ResetPayload), { login }, (payload) =>
    requestReset(payload).then(toConfirm),
  );
  return (
    <Screen title={AUTH.resetTitle} footer={<SubmitButton pill form={form} label={AUTH.askCode} />}>
      <Text>{AUTH.resetIntro}</Text>
      <FormField
        {...LOGIN_INPUT}
        control={form.control}
        name="login"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button variant="plain" label={AUTH.haveCode} onPress={() => toConfirm()} />
    </Screen>
  );
}

function ConfirmStep({ login, delivery, onProgress }: StepProps): ReactElement {
  const signIn = useSignIn('/auth/reset/confirm');
  const form = useSubmitForm(
    payloadResolver(ResetConfirmPayload),
    { login, code: '', password: '' },
    (payload) => signIn(payload).then(() => toast(AUTH.passwordSet)),
  );
  const toAsk = (): void => onProgress({ step: 'ask', login: form.getValues('login') });
  return (
    <Screen
      title={AUTH.resetTitle}
      onBack={toAsk}
      footer={<SubmitButton pill form={form} label={AUTH.setPassword} />}
    >
      <Notice tone="success" message={delivery && AUTH.codeComing[delivery]} />
      <FormField {...LOGIN_INPUT} control={form.control} name="login" />
      <FormField
        control={form.control}
        name="code"
        label={AUTH.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={AUTH.newPassword}
        onSubmitEditing={form.submit}
      />
      <Button variant="plain" label={AUTH.askAgain} onPress={toAsk} />
    </Screen>
  );
}

export function ResetScreen(): ReactElement {
  const [progress, setProgress] = useState<Progress>({ step: 'ask', login: '' });
  const Step = progress.step === 'ask' ? AskStep : ConfirmStep;
  return <Step {...progress} onProgress={setProgress} />;
}
