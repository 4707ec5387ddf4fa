import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: { submit: () => void; busy: boolean; problem: string | undefined };
}

/** A form's button, under whatever failure belongs to no field. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactElement {
  return (
    <>
      <Notice message={form.problem} />
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
