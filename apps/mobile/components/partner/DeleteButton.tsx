import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import type { MenuWrite } from '@/hooks/ownMenu';
import { failureMessage } from '@/services/api';
import { EDITOR_WORDS as WORDS } from '@/strings/partner';

interface DeleteButtonProps {
  label: string;
  name: string;
  consequence: string;
  deletion: MenuWrite;
  onDeleted: () => void;
}

export function DeleteButton(props: DeleteButtonProps): ReactElement {
  const { label, name, consequence, deletion, onDeleted } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={WORDS.deleteTitle(name)}
        message={consequence}
        confirmLabel={WORDS.delete}
        busy={deletion.isPending}
        error={deletion.error ? failureMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
