import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useOwnPosition } from '@/hooks/positions';
import { ownPosition } from '@/services/ownPosition';
import { COMMON } from '@/strings/common';
import { DRIVER_WORDS, LOCATION_PROBLEMS } from '@/strings/driver';

export function PositionNotice(): ReactElement | null {
  const located = useOwnPosition();
  if (located?.ok !== false) return null;
  return (
    <Notice
      title={DRIVER_WORDS.notSharing}
      message={LOCATION_PROBLEMS[located.problem]}
      action={{ label: COMMON.retry, onPress: ownPosition.start }}
    />
  );
}
