import { isActive, pathOf, type Order, type OrderStatus } from '@frp/core';

export interface TimelineRow {
  status: OrderStatus;
  /** Absent while the state is still to come. */
  at?: string;
}

/** Every state of the order's path. One that ended early shows what it reached and how it ended. */
export function timelineRows({ type, status, timeline }: Order): TimelineRow[] {
  const path = pathOf(type);
  // A job that is handed back starts its path again.
  const start = timeline.map((entry) => entry.status).lastIndexOf(path[0] ?? status);
  const reached = timeline.slice(Math.max(start, 0));
  if (!isActive(status)) return reached;
  return path.map((stage) => reached.find((entry) => entry.status === stage) ?? { status: stage });
}
