import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { JobOfferCard } from '@/components/driver/JobOfferCard';
import { useDriver } from '@/hooks/driver';
import { useKeptJob } from '@/hooks/job';
import { useScreenAwake } from '@/hooks/keepAwake';
import { useJobOffer } from '@/hooks/offer';
import { useOutboxSender } from '@/hooks/outbox';
import { usePositionReports } from '@/hooks/positions';

function OnDuty(): null {
  usePositionReports();
  useScreenAwake();
  return null;
}

/** Opens a job once: when it is won, or when the app starts with it. The driver may then leave. */
function useOpenJob(jobId: string | undefined): void {
  const pathname = usePathname();
  // Anywhere else, a redirect to the driver's home is still to come and would close the job.
  const arrived = ['driver', '(shared)'].includes(useSegments()[0]);
  const opened = useRef<string>(undefined);
  useEffect(() => {
    if (jobId === opened.current || !arrived) return;
    opened.current = jobId;
    if (!jobId || pathname.endsWith(jobId)) return;
    router.navigate(`/driver/job/${jobId}`);
  }, [jobId, pathname, arrived]);
}

/** A driver's work goes on, and offers appear, whichever screen is open. */
export function DriverDuty(): ReactElement {
  const online = useDriver().data?.online;
  const job = useKeptJob();
  const offering = useJobOffer();
  useOutboxSender();
  useOpenJob(job?.id);
  return (
    <>
      {(online || job) && <OnDuty />}
      {offering && offering.offer.orderId !== job?.id && <JobOfferCard {...offering} />}
    </>
  );
}
