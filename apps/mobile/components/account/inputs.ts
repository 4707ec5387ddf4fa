import type { TextFieldProps } from '@/components/ui';
import { AUTH } from '@/strings/auth';

export const LOGIN_INPUT = {
  label: AUTH.login,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextFieldProps;

export const NEW_PASSWORD_INPUT = {
  password: true,
  hint: AUTH.passwordRule,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
} as const satisfies Partial<TextFieldProps>;
