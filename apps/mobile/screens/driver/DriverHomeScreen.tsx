import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingApproval } from '@/components/approval/PendingApproval';
import { EarningsFigure } from '@/components/driver/EarningsFigure';
import { OnlineSwitch } from '@/components/driver/OnlineSwitch';
import { OutboxNotices } from '@/components/driver/OutboxNotices';
import { PositionNotice } from '@/components/driver/PositionNotice';
import { OrderCard } from '@/components/orders/OrderCard';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useDriver } from '@/hooks/driver';
import { useCurrentJob } from '@/hooks/job';
import { useUser } from '@/hooks/session';
import { useLive } from '@/hooks/socket';
import { TABS } from '@/strings/common';
import { DRIVER_WORDS as WORDS } from '@/strings/driver';

function Waiting({ online }: { online: boolean }): ReactElement {
  const live = useLive();
  if (!online) {
    return <EmptyState icon="bedtime" title={WORDS.restingTitle} message={WORDS.restingBody} />;
  }
  if (!live) {
    return <EmptyState icon="cloud-off" title={WORDS.notLiveTitle} message={WORDS.notLive} />;
  }
  return <EmptyState icon="radar" title={WORDS.waitingTitle} message={WORDS.waitingBody} />;
}

function Duty({ hasJob }: { hasJob: boolean }): ReactElement | null {
  const { data: driver, error, refetch } = useDriver();
  if (!driver && hasJob) return null;
  if (!driver) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <OnlineSwitch online={driver.online} />
      {driver.online && <PositionNotice />}
      <EarningsFigure period="today" />
      {!hasJob && <Waiting online={driver.online} />}
    </>
  );
}

export function DriverHomeScreen(): ReactElement {
  const { status } = useUser();
  const job = useCurrentJob();
  const openJob = (): void => router.push(`/driver/job/${job?.id}`);
  return (
    <Screen large title={TABS.jobs}>
      <OutboxNotices />
      {job && (
        <OrderCard order={job} onPress={openJob}>
          <Button label={WORDS.openJob} onPress={openJob} />
        </OrderCard>
      )}
      {status === 'pending' ? <PendingApproval role="driver" /> : <Duty hasJob={!!job} />}
    </Screen>
  );
}
