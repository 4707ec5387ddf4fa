import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useActiveOrders } from '@/hooks/orders';
import { playChime } from '@/services/food/chime';
import { BOARD_WORDS } from '@/strings/partner';

const REMIND_EVERY_MS = 15_000;

/** Chimes for each new order, whichever tab is open, and again until every one is answered. */
export function NewOrderAlert(): null {
  const newest = useActiveOrders().data?.find(({ status }) => status === 'placed')?.id;
  useEffect(() => {
    if (!newest) return;
    const chime = (): void => void playChime().catch(() => toast(BOARD_WORDS.soundBlocked, 'info'));
    chime();
    const reminder = setInterval(chime, REMIND_EVERY_MS);
    return () => clearInterval(reminder);
  }, [newest]);
  return null;
}
