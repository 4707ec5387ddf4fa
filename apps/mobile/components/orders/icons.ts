import type { OrderType, VehicleType } from '@frp/core';
import type { IconName } from '@/components/ui';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  motorbike: 'two-wheeler',
  car: 'directions-car',
};

export function orderIcon(type: OrderType, vehicleType: VehicleType = 'motorbike'): IconName {
  if (type === 'ride') return VEHICLE_ICONS[vehicleType];
  return type === 'food' ? 'restaurant' : 'inventory-2';
}
