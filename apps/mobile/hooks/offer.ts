import type { JobOffer } from '@frp/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { toast } from '@/components/ui';
import { socket } from '@/services/socket';
import { DRIVER_WORDS } from '@/strings/driver';
import { refetchOrders } from './orders';
import { useSocketEvent } from './socket';

const TICK_MS = 250;

interface OpenOffer {
  offer: JobOffer;
  /** On the monotonic timer, which a wrong or changed phone clock cannot move. */
  endsAt: number;
  secondsLeft: number;
  accepting: boolean;
}

export interface Offering extends OpenOffer {
  accept: () => void;
  decline: () => void;
}

function ticked(open: OpenOffer | undefined): OpenOffer | undefined {
  if (!open) return undefined;
  const secondsLeft = Math.ceil((open.endsAt - performance.now()) / 1000);
  if (secondsLeft <= 0) return undefined;
  return secondsLeft === open.secondsLeft ? open : { ...open, secondsLeft };
}

export function useJobOffer(): Offering | undefined {
  const client = useQueryClient();
  const [open, setOpen] = useState<OpenOffer>();
  const isOpen = !!open;

  useSocketEvent('job.offer', (offer) => {
    const endsAt = performance.now() + offer.validForS * 1000;
    setOpen(ticked({ offer, endsAt, secondsLeft: 0, accepting: false }));
  });
  useSocketEvent('job.closed', ({ offerId, assigned }) => {
    if (assigned) refetchOrders(client);
    if (open?.offer.offerId === offerId && open.accepting && !assigned) {
      toast(DRIVER_WORDS.offerGone, 'info');
    }
    setOpen((shown) => (shown?.offer.offerId === offerId ? undefined : shown));
  });
  useSocketEvent('failure', ({ event, message }) => {
    if (event !== 'job.response') return;
    toast(message, 'danger');
    setOpen(undefined);
  });

  useEffect(() => {
    if (!isOpen) return;
    const timer = setInterval(() => setOpen(ticked), TICK_MS);
    return () => clearInterval(timer);
  }, [isOpen]);

  if (!open) return undefined;
  const respond = (accept: boolean): boolean =>
    socket.send('job.response', { offerId: open.offer.offerId, accept });
  return {
    ...open,
    accept: () => setOpen({ ...open, accepting: respond(true) }),
    decline() {
      respond(false);
      setOpen(undefined);
    },
  };
}
