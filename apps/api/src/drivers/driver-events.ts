import type { DriverPosition } from '@frp/core';
import type { Position } from './schemas/driver.schema';

/** Raised on every server, once the position is stored. */
export const DRIVER_MOVED = 'driver.moved';
export interface DriverMoved {
  driverId: string;
  position: Position;
}

/** Raised and awaited on the server that took the driver offline, with the driver's id. */
export const DRIVER_LEFT = 'driver.left';

export const toDriverPosition = ({ lat, lng, heading, at }: Position): DriverPosition => ({
  lat,
  lng,
  heading,
  at: at.toISOString(),
});
