import type { PlaceKind } from '@frp/core';
import type { IconName } from '@/components/ui';
import { PLACE_WORDS } from '@/strings/places';

export const KIND_ICONS: Record<PlaceKind, IconName> = {
  town: 'location-city',
  district: 'holiday-village',
  street: 'signpost',
  mall: 'local-mall',
  station: 'train',
  airport: 'flight',
  hospital: 'local-hospital',
  school: 'school',
  church: 'church',
  market: 'storefront',
  food: 'restaurant',
  hotel: 'hotel',
  shop: 'storefront',
  landmark: 'place',
};

const [HOME, WORK, SCHOOL] = PLACE_WORDS.saveNames;
const LABEL_ICONS = new Map<string, IconName>([
  [HOME.toLowerCase(), 'home'],
  [WORK.toLowerCase(), 'work'],
  [SCHOOL.toLowerCase(), 'school'],
]);

export const savedIcon = (label: string): IconName =>
  LABEL_ICONS.get(label.toLowerCase()) ?? 'bookmark';
