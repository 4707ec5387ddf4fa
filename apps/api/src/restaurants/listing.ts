import type { Restaurant } from '@frp/core';
import type { RestaurantRecord } from './schemas/restaurant.schema';

/** A restaurant, but for what depends on the time. */
export type Store = Omit<Restaurant, 'openNow'>;

export interface Listing {
  store: Store;
  searchName: string;
}

/** Case, accents and apostrophes aside. Other marks are kept, and match only themselves. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘]/gu, '')
    .toLowerCase();

export const toStore = (record: RestaurantRecord): Store => ({
  id: record._id.toHexString(),
  ownerId: record.ownerId,
  name: record.name,
  photoUrl: record.photoUrl,
  addressText: record.addressText,
  lat: record.lat,
  lng: record.lng,
  open: record.open,
  hours: record.hours,
  approved: record.ownerStatus === 'active',
});
