import type { User } from '../accounts/models';
import type { LatLng } from '../basics/geo';

export interface OpeningHours {
  /** 0 is Sunday. */
  day: number;
  from: string;
  to: string;
}

export interface Restaurant extends LatLng {
  id: string;
  ownerId: string;
  name: string;
  /** A path on the server, such as `/api/photos/…`. */
  photoUrl: string | null;
  addressText: string;
  open: boolean;
  hours: OpeningHours[];
  approved: boolean;
  openNow: boolean;
}

export interface NearbyRestaurant extends Restaurant {
  distanceM: number;
}

export interface ReviewedRestaurant extends Restaurant {
  owner: User;
}

export interface MenuCategory {
  id: string;
  restaurantId: string;
  name: string;
  sort: number;
}

export interface MenuItem {
  id: string;
  restaurantId: string;
  categoryId: string;
  name: string;
  description: string;
  priceCentavos: number;
  photoUrl: string | null;
  available: boolean;
}

export interface Menu {
  categories: MenuCategory[];
  items: MenuItem[];
}
