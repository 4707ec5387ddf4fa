import type { ServerEvents } from '@frp/core';

/** Raised on every server when a driver who has a job moves. */
export const JOB_MOVED = 'job.moved';
export interface JobMoved {
  customerId: string;
  location: ServerEvents['driver.location'];
}
