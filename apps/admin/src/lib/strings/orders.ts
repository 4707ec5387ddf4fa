import type { GatewayMode, OrderStatus, OrderType, PaymentMethod } from '@frp/core';

export const ORDER_TYPE_NAMES: Record<OrderType, string> = {
  ride: 'Ride',
  parcel: 'Parcel',
  food: 'Food',
};

export const PAYMENT_NAMES: Record<PaymentMethod, string> = { cash: 'Cash', online: 'Online' };

export const ORDER_STATUS_NAMES: Record<OrderStatus, string> = {
  searching: 'Finding a driver',
  driver_assigned: 'Driver assigned',
  arriving: 'Driver on the way',
  arrived: 'Driver at pickup',
  in_progress: 'Under way',
  completed: 'Completed',
  no_driver: 'No driver',
  placed: 'Placed',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const ORDER_WORDS = {
  lead: 'Everything under way right now. A flagged order needs you to call someone or cancel it.',
  order: 'Order',
  route: 'Route',
  people: 'People',
  status: 'Status',
  total: 'Total',
  searchHint: 'Name, place or order id',
  titled: (type: OrderType, id: string) => `${ORDER_TYPE_NAMES[type]} ${id.slice(-6)}`,
  to: (place: string) => `to ${place}`,
  customer: 'Customer',
  driver: 'Driver',
  restaurant: 'Restaurant',
  flagged: 'Flagged',
  cancel: 'Cancel',
  cancelTitle: (order: string) => `Cancel ${order}?`,
  cancelLead:
    'Everyone on the order is told, and an online payment is released. This cannot be undone.',
  reason: 'Reason',
  reasonHint: 'The customer, the driver and the restaurant can read it.',
  confirm: 'Cancel order',
  keep: 'Keep order',
  cancelled: (order: string) => `${order} is cancelled.`,
  none: 'No active orders',
  noneHint: 'Rides, parcels and food orders appear here while they are under way.',
} as const;

export const GATEWAY_WORDS = {
  lead: 'The built-in gateway is for testing and moves no money.',
  title: 'Test gateway',
  switchLabel: 'Approve online payments',
  effect: {
    approve: 'On: every online payment is approved, and nobody is charged.',
    decline: 'Off: every online payment is declined, and the customer is offered cash.',
  } satisfies Record<GatewayMode, string>,
  warning: 'Customers can order without paying. Turn this off before you serve the public.',
} as const;
