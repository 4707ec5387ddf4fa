import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { RESTAURANT_WORDS as WORDS } from '@/strings/food';

export function OpenBadge({ open }: { open: boolean }): ReactElement {
  return <Badge label={open ? WORDS.open : WORDS.closed} tone={open ? 'success' : 'neutral'} />;
}
