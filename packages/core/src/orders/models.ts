import type { LatLng, Point } from '../basics/geo';
import type { Page } from '../basics/page';
import type { ParcelSize, Price, Rates, VehicleType } from '../fares/models';
import type { Route } from '../routing/models';

export const ORDER_TYPES = ['ride', 'parcel', 'food'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const PAYMENT_METHODS = ['cash', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentStatus =
  'pending' | 'paid' | 'failed' | 'refunded' | 'cash_due' | 'cash_collected';

export const GATEWAY_MODES = ['approve', 'decline'] as const;
export type GatewayMode = (typeof GATEWAY_MODES)[number];

export const TRIP_PATH = [
  'searching',
  'driver_assigned',
  'arriving',
  'arrived',
  'in_progress',
  'completed',
] as const;
export const FOOD_PATH = [
  'placed',
  'accepted',
  'preparing',
  'ready',
  'picked_up',
  'delivered',
] as const;
export type OrderStatus =
  (typeof TRIP_PATH)[number] | (typeof FOOD_PATH)[number] | 'no_driver' | 'cancelled';

export interface OrderItem {
  menuItemId: string;
  name: string;
  priceCentavos: number;
  qty: number;
}

export interface QuoteOption extends Route, Price {
  vehicleType: VehicleType;
  parcelSize?: ParcelSize;
  rates: Rates;
  /** Null when no driver is in range. */
  pickupEtaS: number | null;
}

export interface Quote {
  id: string;
  city: string;
  expiresAt: string;
  /** Count down from this, since a phone's clock may be wrong. */
  validForS: number;
  options: QuoteOption[];
  /** Food only: the dishes at the prices quoted. */
  items?: OrderItem[];
}

/** Once the order has ended, the number is empty for everyone but the sender. */
export interface Recipient {
  name: string;
  mobile: string;
}

/** The number is shared only while the order is active. */
export interface Contact {
  name: string;
  mobile: string | null;
}

export interface DriverPosition extends LatLng {
  heading: number;
  at: string;
}

export interface OrderDriver extends Contact {
  vehicleType: VehicleType;
  plate: string;
  /** The last known position: only on `GET /orders/{id}`, and only while the order is active. */
  location?: DriverPosition;
}

export interface Order extends Route, Price {
  id: string;
  version: number;
  type: OrderType;
  status: OrderStatus;
  timeline: { status: OrderStatus; at: string }[];
  city: string;
  customerId: string;
  driverId: string | null;
  restaurantId: string | null;
  customer: Contact;
  driver: OrderDriver | null;
  restaurant: Contact | null;
  pickup: Point;
  dropoff: Point;
  items: OrderItem[];
  vehicleType: VehicleType;
  rates: Rates;
  /** The food; nothing for a ride or a parcel. */
  subtotalCentavos: number;
  /** The fare or the delivery fee: what the driver earns. */
  feeCentavos: number;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
  note: string;
  recipient: Recipient | null;
  parcelSize: ParcelSize | null;
  description: string | null;
  cancelReason: string | null;
  retryOf: string | null;
  /** When the present driver marked Arrived. */
  driverArrivedAt: string | null;
  /** Why an administrator should look at this order. Sent to administrators only. */
  flag?: string;
  createdAt: string;
  updatedAt: string;
}

export interface Driver {
  userId: string;
  vehicleType: VehicleType;
  plate: string;
  approved: boolean;
  online: boolean;
  lat: number | null;
  lng: number | null;
  lastSeen: string | null;
}

export interface JobOffer {
  offerId: string;
  orderId: string;
  type: OrderType;
  pickup: Point;
  dropoff: Point;
  pickupDistanceM: number;
  fareCentavos: number;
  expiresAt: string;
  validForS: number;
}

export interface Message {
  id: string;
  orderId: string;
  senderId: string;
  text: string;
  sentAt: string;
  /** The sender's own id for it, when it gave one. */
  messageId?: string;
}

export interface EarnedJob {
  orderId: string;
  type: OrderType;
  pickup: Point;
  dropoff: Point;
  earnedCentavos: number;
  paymentMethod: PaymentMethod;
  completedAt: string;
}

export interface Earnings extends Page<EarnedJob> {
  today: { centavos: number; jobs: number };
  total: { centavos: number; jobs: number };
}
