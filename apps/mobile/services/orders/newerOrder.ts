import { isActive, type DriverPosition, type Order } from '@frp/core';

/** The order with `position` as its driver's, unless it already holds a later one. */
export function withPosition(order: Order, position: DriverPosition | undefined): Order {
  const { driver } = order;
  if (!position || !driver || !isActive(order.status)) return order;
  if (driver.location && Date.parse(driver.location.at) >= Date.parse(position.at)) return order;
  return { ...order, driver: { ...driver, location: position } };
}

/** Replies and events arrive in any order. Events carry no position, so the last one is kept. */
export function newerOrder(known: Order | undefined, incoming: Order): Order {
  if (!known) return incoming;
  const [older, newer] = known.version > incoming.version ? [incoming, known] : [known, incoming];
  return older.driverId === newer.driverId ? withPosition(newer, older.driver?.location) : newer;
}
