import { isActive, isFulfilled, type Order } from '@frp/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CashPanel } from '@/components/driver/CashPanel';
import { EndEarly } from '@/components/driver/EndEarly';
import { JobDetails } from '@/components/driver/JobDetails';
import { NextStop } from '@/components/driver/NextStop';
import { OutboxNotices } from '@/components/driver/OutboxNotices';
import { PositionNotice } from '@/components/driver/PositionNotice';
import { StepButton } from '@/components/driver/StepButton';
import { OrderUnavailable } from '@/components/orders/OrderUnavailable';
import { TripPage } from '@/components/orders/TripPage';
import { Button, EmptyState, Screen, type EmptyStateProps } from '@/components/ui';
import { useJob } from '@/hooks/job';
import { useOwnPosition } from '@/hooks/positions';
import { endsEarly, owesCash } from '@/services/orders/job';
import { JOB_WORDS as WORDS } from '@/strings/driver';

function ActiveJob({ order, leaving }: { order: Order; leaving: boolean }): ReactElement {
  const located = useOwnPosition();
  const footer = (
    <>
      <OutboxNotices />
      <StepButton order={order} held={leaving} />
    </>
  );
  return (
    <TripPage order={order} driverAt={located?.ok ? located.fix : undefined} footer={footer}>
      <NextStop order={order} />
      <CashPanel order={order} />
      <PositionNotice />
      <JobDetails order={order} />
      {!leaving && <EndEarly order={order} step="no_show" />}
      {!leaving && <EndEarly order={order} step="hand_back" />}
    </TripPage>
  );
}

function outcomeOf(order: Order | undefined): EmptyStateProps {
  if (!order) return { icon: 'undo', title: WORDS.lostTitle };
  if (isFulfilled(order.status)) {
    return { icon: 'check', title: WORDS.doneTitle, message: WORDS.earned(order.feeCentavos) };
  }
  return { icon: 'close', title: WORDS.cancelledTitle, message: order.cancelReason ?? undefined };
}

function EndedJob({ order }: { order: Order | undefined }): ReactElement {
  const footer = (
    <>
      {order && isFulfilled(order.status) && <CashPanel order={order} />}
      <Button
        label={WORDS.backToJobs}
        variant={order && owesCash(order) ? 'plain' : 'primary'}
        onPress={() => router.dismissTo('/driver')}
      />
    </>
  );
  return (
    <Screen title={WORDS.title} footer={footer}>
      <OutboxNotices />
      <EmptyState {...outcomeOf(order)} />
    </Screen>
  );
}

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, order, queued, lost } = useJob(id);
  if (lost) return <EndedJob order={undefined} />;
  if (!order) return <OrderUnavailable title={WORDS.title} query={query} />;
  if (!isActive(order.status)) return <EndedJob order={order} />;
  return <ActiveJob key={id} order={order} leaving={queued.some(endsEarly)} />;
}
