import type { DriverStep, Order } from '@frp/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { isFailure } from '@/services/api';
import { isUnfinished, withSteps } from '@/services/orders/job';
import { useAppDispatch, useAppSelector } from '@/store';
import { isStep, jobKept, stepQueued } from '@/store/outbox';
import { useActiveOrders, useOrder } from './orders';
import { useUser } from './session';

interface Job {
  query: UseQueryResult<Order>;
  /** As the server last gave it. */
  confirmed: Order | undefined;
  /** As it will be once the queued steps are in. */
  order: Order | undefined;
  queued: DriverStep[];
  /** Handed back, or never this driver's. */
  lost: boolean;
}

export function useJob(id: string | undefined): Job {
  const query = useOrder(id);
  const driverId = useUser().id;
  const { job: kept, entries } = useAppSelector(({ outbox }) => outbox);
  const confirmed = query.data ?? (kept && kept.id === id ? kept : undefined);
  const queued = entries
    .filter(isStep)
    .flatMap(({ orderId, step }) => (orderId === id ? step : []));
  const lost =
    isFailure(query.error, 'not_found') || (!!confirmed && confirmed.driverId !== driverId);
  return { query, confirmed, order: confirmed && withSteps(confirmed, queued), queued, lost };
}

/** The job on the driver's hands, known even when the app opens with no connection. */
export function useCurrentJob(): Order | undefined {
  const driverId = useUser().id;
  const keptId = useAppSelector(({ outbox }) => outbox.job?.id);
  const active = useActiveOrders().data?.find((order) => order.driverId === driverId);
  const { confirmed, lost } = useJob(active?.id ?? keptId);
  return confirmed && !lost && isUnfinished(confirmed, driverId) ? confirmed : undefined;
}

/** The current job, which this also stores on the device. */
export function useKeptJob(): Order | undefined {
  const dispatch = useAppDispatch();
  const job = useCurrentJob();
  useEffect(() => void dispatch(jobKept(job ?? null)), [dispatch, job]);
  return job;
}

export function useQueueStep(orderId: string): (step: DriverStep) => void {
  const dispatch = useAppDispatch();
  return (step) => void dispatch(stepQueued({ id: randomUUID(), orderId, step }));
}
