import { formatMobile } from '@frp/core';
import type { ReactNode } from 'react';

export function Phone({ mobile }: { mobile: string }): ReactNode {
  return <span className="whitespace-nowrap tabular-nums">{formatMobile(mobile)}</span>;
}
