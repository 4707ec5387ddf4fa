import type { Order, OrderStatus, OrderType, VehicleType } from '@frp/core';

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  ride: 'Ride',
  parcel: 'Parcel',
  food: 'Food',
};

export const VEHICLE_LABELS: Record<VehicleType, string> = { motorbike: 'Motorbike', car: 'Car' };

const STATUS_LABELS: Record<OrderStatus, string> = {
  searching: 'Finding a driver',
  driver_assigned: 'Driver assigned',
  arriving: 'Driver arriving',
  arrived: 'Driver arrived',
  in_progress: 'On the way',
  completed: 'Completed',
  placed: 'Placed',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
  delivered: 'Delivered',
  no_driver: 'No driver found',
  cancelled: 'Cancelled',
};

export const statusLabel = (status: OrderStatus): string => STATUS_LABELS[status];

export function orderTitle({ type, vehicleType, restaurant }: Order): string {
  if (type === 'ride') return `${VEHICLE_LABELS[vehicleType]} ride`;
  return restaurant?.name || ORDER_TYPE_LABELS[type];
}

export const ORDER_WORDS = {
  to: (place: string) => `To ${place}`,
  pickup: 'Pickup',
  dropoff: 'Drop-off',
} as const;
