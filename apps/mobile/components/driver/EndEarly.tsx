import type { Order } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { useQueueStep } from '@/hooks/job';
import { allows } from '@/services/orders/job';
import { JOB_WORDS as WORDS, stepLabel } from '@/strings/driver';

interface EndEarlyProps {
  order: Order;
  step: keyof typeof WORDS.endings;
}

export function EndEarly({ order, step }: EndEarlyProps): ReactElement | null {
  const queueStep = useQueueStep(order.id);
  const [asking, setAsking] = useState(false);
  if (!allows(order, step)) return null;
  const confirm = (): void => {
    setAsking(false);
    queueStep(step);
  };
  return (
    <>
      <Button compact variant="danger" label={stepLabel(step)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        {...WORDS.endings[step]}
        destructive
        visible={asking}
        cancelLabel={WORDS.keep}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
