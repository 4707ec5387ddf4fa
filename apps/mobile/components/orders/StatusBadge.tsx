import type { OrderStatus } from '@frp/core';
import type { ReactElement } from 'react';
import { Badge, type IconName } from '@/components/ui';
import { statusLabel } from '@/strings/orders';
import type { Tone } from '@/theme';

const LOOKS: Record<OrderStatus, [Tone, IconName]> = {
  searching: ['waiting', 'schedule'],
  driver_assigned: ['info', 'person'],
  arriving: ['moving', 'navigation'],
  arrived: ['success', 'place'],
  in_progress: ['moving', 'navigation'],
  completed: ['success', 'check-circle'],
  placed: ['waiting', 'schedule'],
  accepted: ['info', 'check'],
  preparing: ['cooking', 'restaurant'],
  ready: ['success', 'shopping-bag'],
  picked_up: ['moving', 'navigation'],
  delivered: ['success', 'check-circle'],
  no_driver: ['danger', 'error-outline'],
  cancelled: ['danger', 'cancel'],
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const [tone, icon] = LOOKS[status];
  return <Badge label={statusLabel(status)} tone={tone} icon={icon} />;
}
