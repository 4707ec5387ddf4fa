import type { ReactElement } from 'react';
import { Text } from './Text';

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <Text id={id} role="alert" aria-live="polite" variant="secondary" colour="danger">
      {message}
    </Text>
  );
}
