import type { FailureBody } from '../basics/failures';
import type { DriverPosition, JobOffer, Message, Order } from './models';

export interface DriverPing extends DriverPosition {
  /** How long it waited on the phone. The server dates a ping by this and its own clock. */
  ageMs?: number;
}

export interface ClientEvents {
  /** May be sent again with a renewed token. */
  auth: { token: string };
  ping: Record<string, never>;
  'driver.location': DriverPing;
  'job.response': { offerId: string; accept: boolean };
}

export interface ServerEvents {
  'auth.ok': { validForS: number };
  pong: Record<string, never>;
  'order.status': Order;
  'driver.location': DriverPosition & { orderId: string };
  'job.offer': JobOffer;
  /** The offer is over: `assigned` says whether this driver got the job. */
  'job.closed': { offerId: string; orderId?: string; assigned: boolean };
  'message.new': Message;
  /** A frame was refused. */
  failure: FailureBody & { event?: string };
}

export type Frame<Events> = { [E in keyof Events]: { event: E; data: Events[E] } }[keyof Events];

/** The close code of a socket whose token is missing, expired or revoked. */
export const SOCKET_UNAUTHENTICATED = 4401;

/** The close code of a socket that sent frames too fast. */
export const SOCKET_TOO_FAST = 4429;
