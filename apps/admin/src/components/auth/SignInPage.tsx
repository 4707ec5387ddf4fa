import { login, password, type SignInPayload } from '@frp/core';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Brand } from '@/layout/Brand';
import { useSignIn } from '@/lib/api/auth';
import { ruledBy } from '@/lib/form';
import { SIGN_IN } from '@/lib/strings/common';
import { Button, IconButton } from '../ui/Button';
import { TextField } from '../ui/Field';
import { FailureNotice } from '../ui/Notice';

export function SignInPage(): ReactNode {
  const { register, handleSubmit, formState } = useForm<SignInPayload>();
  const signIn = useSignIn();
  const [revealed, setRevealed] = useState(false);
  return (
    <main className="flex min-h-dvh justify-center bg-surface sm:items-center sm:bg-brand-tint/50 sm:p-6">
      <form
        noValidate
        onSubmit={handleSubmit((values) => signIn.mutate(values))}
        className="grid w-full max-w-md grid-cols-1 content-start gap-5 bg-surface p-5 sm:rounded-2xl sm:border sm:p-9"
      >
        <Brand />
        <div className="mt-2">
          <h1 className="text-2xl font-bold tracking-tight text-strong">{SIGN_IN.title}</h1>
          <p className="mt-1 text-muted">{SIGN_IN.lead}</p>
        </div>
        <TextField
          label={SIGN_IN.login}
          autoComplete="username"
          autoCapitalize="none"
          inputMode="email"
          error={formState.errors.login?.message}
          {...register('login', ruledBy(login))}
        />
        <TextField
          label={SIGN_IN.password}
          type={revealed ? 'text' : 'password'}
          autoComplete="current-password"
          error={formState.errors.password?.message}
          after={
            <IconButton
              look="bare"
              icon={revealed ? EyeOff : Eye}
              label={SIGN_IN.showPassword}
              aria-pressed={revealed}
              onClick={() => setRevealed(!revealed)}
            />
          }
          {...register('password', ruledBy(password))}
        />
        <FailureNotice error={signIn.error} />
        <Button type="submit" look="primary" busy={signIn.isPending} className="min-h-12 text-base">
          {SIGN_IN.submit}
        </Button>
        <p className="text-xs text-muted">
          {SIGN_IN.recovery} <code className="whitespace-nowrap">{SIGN_IN.recoveryCommand}</code>
        </p>
      </form>
    </main>
  );
}
