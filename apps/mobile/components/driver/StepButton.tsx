import type { Order } from '@frp/core';
import type { ReactElement } from 'react';
import { Button, Text } from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { useQueueStep } from '@/hooks/job';
import { useLive } from '@/hooks/socket';
import { awaitsKitchen, nextStep } from '@/services/orders/job';
import { JOB_WORDS, stepLabel } from '@/strings/driver';

/** The next step takes the same button's place at once, so a double tap would take both. */
const DOUBLE_TAP_MS = 700;

export function StepButton({ order, held }: { order: Order; held: boolean }): ReactElement {
  const queueStep = useQueueStep(order.id);
  const live = useLive();
  const step = nextStep(order);
  const settled = useSettled(step, DOUBLE_TAP_MS) === step;
  const cooking = step === 'picked_up' && awaitsKitchen(order) && live;
  return (
    <>
      {cooking && (
        <Text role="status" variant="secondary" centred>
          {JOB_WORDS.kitchen}
        </Text>
      )}
      <Button
        label={stepLabel(step, order.type)}
        disabled={held || cooking || !settled}
        onPress={() => queueStep(step)}
      />
    </>
  );
}
