import { AdminCancelPayload, readPayload, type Order } from '@frp/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCancelOrder } from '@/lib/api/orders';
import { ORDER_WORDS as WORDS } from '@/lib/strings/orders';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextArea } from '../ui/Field';
import { FailureNotice } from '../ui/Notice';
import { useToast } from '../ui/Toasts';

function validate(reason: string): true | string | undefined {
  const reading = readPayload(AdminCancelPayload, { reason });
  return reading.ok || reading.error.reason;
}

export function CancelDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { register, handleSubmit, formState } = useForm<AdminCancelPayload>();
  const cancel = useCancelOrder(order.id);
  const toast = useToast();
  const title = WORDS.titled(order.type, order.id);

  const submit = handleSubmit((payload) =>
    cancel.mutate(payload, {
      onSuccess: () => {
        toast(WORDS.cancelled(title));
        onClose();
      },
    }),
  );

  return (
    <Dialog
      title={WORDS.cancelTitle(title)}
      onClose={onClose}
      onSubmit={() => void submit()}
      actions={
        <>
          <Button onClick={onClose}>{WORDS.keep}</Button>
          <Button type="submit" look="danger" busy={cancel.isPending}>
            {WORDS.confirm}
          </Button>
        </>
      }
    >
      <p>{WORDS.cancelLead}</p>
      <TextArea
        label={WORDS.reason}
        hint={WORDS.reasonHint}
        error={formState.errors.reason?.message}
        {...register('reason', { validate })}
      />
      <FailureNotice error={cancel.error} />
    </Dialog>
  );
}
