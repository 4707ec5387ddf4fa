import { LIMITS, type DriverPosition } from '@frp/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { useLive } from '@/hooks/socket';
import { formatTime } from '@/strings/format';
import { TRACKING_WORDS } from '@/strings/tracking';

const MISSED_PINGS = 3;

/** Dates the marker whenever it may be behind: this phone is offline, or the driver's has gone quiet. */
export function LastPosition({ at }: Pick<DriverPosition, 'at'>): ReactElement | null {
  const live = useLive();
  const quiet = useSettled(at, MISSED_PINGS * LIMITS.pingEveryS * 1000, '') === at;
  if (live && !quiet) return null;
  return (
    <Notice tone="waiting" icon="schedule" message={TRACKING_WORDS.lastPosition(formatTime(at))} />
  );
}
