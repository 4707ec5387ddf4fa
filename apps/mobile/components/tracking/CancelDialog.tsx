import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui';
import { useCancelOrder } from '@/hooks/orders';
import { failureMessage, isFailure } from '@/services/api';
import { TRACKING_WORDS as WORDS } from '@/strings/tracking';

interface CancelDialogProps {
  orderId: string;
  onClose: () => void;
}

const explain = (error: Error): string =>
  isFailure(error) && error.transient ? WORDS.cancelUnconfirmed : failureMessage(error);

export function CancelDialog({ orderId, onClose }: CancelDialogProps): ReactElement {
  const { mutate, isPending, error } = useCancelOrder();
  return (
    <ConfirmDialog
      visible
      destructive
      title={WORDS.cancelTitle}
      message={error ? undefined : WORDS.cancelBody}
      confirmLabel={WORDS.cancelConfirm}
      cancelLabel={WORDS.cancelKeep}
      busy={isPending}
      error={error ? explain(error) : undefined}
      onConfirm={() => mutate(orderId, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
