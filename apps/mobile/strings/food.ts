import { formatTimeOfDay, LIMITS } from '@frp/core';
import type { Schedule } from '@/services/food/schedules';

const RANGE_KM = LIMITS.restaurantRangeM / 1000;

export const itemCount = (count: number): string => `${count} ${count === 1 ? 'item' : 'items'}`;

export const RESTAURANT_WORDS = {
  title: 'Restaurants',
  search: 'Search restaurants',
  deliverTo: 'Deliver to',
  locating: 'Finding your location…',
  noAddress: 'Enter your address',
  addressTitle: 'Where should we deliver?',
  addressWhy: 'We cannot use your location. Type your address to see the restaurants near it.',
  typeAddress: 'Type an address',
  emptyTitle: 'No restaurants near you yet.',
  emptyHint: `We look within ${RANGE_KM} km of your delivery address.`,
  changeAddress: 'Change address',
  noMatchTitle: (search: string) => `Nothing matches “${search}”`,
  noMatchHint: `No restaurant within ${RANGE_KM} km has that in its name.`,
  clearSearch: 'Clear search',
  open: 'Open',
  closed: 'Closed',
} as const;

export const MENU_WORDS = {
  title: 'Menu',
  categories: 'Categories',
  all: 'All',
  add: 'Add',
  addItem: (name: string) => `Add ${name}`,
  soldOut: 'Sold out',
  closed: 'This restaurant is closed and cannot take orders right now.',
  emptyTitle: 'No dishes yet',
  emptyHint: 'This restaurant is still writing its menu.',
  goneTitle: 'This restaurant is no longer listed',
  browse: 'Browse restaurants',
} as const;

export const CART_WORDS = {
  view: 'View cart',
  summary: (count: number, total: string) => `View cart, ${itemCount(count)}, ${total}`,
  full: `A cart holds up to ${LIMITS.cartLines} different items.`,
  replaceTitle: 'Start a new cart?',
  replaceWhy: (held: string) =>
    `Your cart has items from ${held}, and it holds one restaurant’s order at a time.`,
  replace: 'Clear cart and add',
  keep: 'Keep my cart',
  again: 'Book again',
} as const;

export const CHECKOUT_WORDS = {
  title: 'Checkout',
  emptyTitle: 'Your cart is empty',
  emptyHint: 'Choose a restaurant and add something to eat.',
  addMore: 'Add more',
  remove: 'Remove',
  removeItem: (name: string) => `Remove ${name}`,
  each: (price: string) => `${price} each`,
  note: 'Note (optional)',
  noteTitle: 'Your note is too long',
  noteHint: 'For the kitchen and the driver.',
  payment: 'Payment',
  price: 'Price',
  subtotal: 'Subtotal',
  needsAddress: 'Enter your address to see the delivery fee.',
  needsRemoval: 'Remove it from your cart to go on.',
  placeOrder: 'Place order',
} as const;

export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const shortDay = (day: number): string => DAY_NAMES[day]?.slice(0, 3) ?? '';

function daysLabel(days: number[]): string {
  if (days.length === DAY_NAMES.length) return 'Every day';
  const [first = 0] = days;
  const unbroken = days.length > 2 && days.every((day, index) => day === first + index);
  return unbroken
    ? `${shortDay(first)}–${shortDay(first + days.length - 1)}`
    : days.map(shortDay).join(', ');
}

export const scheduleLabel = ({ days, from, to }: Schedule): string =>
  `${daysLabel(days)}, ${from === to ? '24 hours' : `${formatTimeOfDay(from)}–${formatTimeOfDay(to)}`}`;
