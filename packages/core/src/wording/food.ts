import { LIMITS } from '../basics/limits';
import { formatMoney } from '../basics/money';
import { MENU_LIMITS } from '../food/limits';

export const FOOD_WORDS = {
  notClockTime: 'Use a 24-hour time such as 08:00 or 17:30.',
  timeUnreadable: 'Type a time, like 8:00 AM.',
  timeAmbiguous: 'Add AM or PM.',
  notCursor: 'This is not a cursor from this list.',

  storeFirst: 'Set up your store first.',
  closedNow: (restaurant: string) => `${restaurant} is closed right now.`,
  noSuchCategory: 'Choose one of your own categories.',
  tooManyCategories: `A menu holds up to ${MENU_LIMITS.categories} categories. Remove one first.`,
  tooManyItems: `A menu holds up to ${MENU_LIMITS.items} items. Remove one first.`,

  notOnMenu: 'An item in your cart is not on this restaurant’s menu.',
  tooManyOf: (item: string) => `You can order up to ${LIMITS.itemMaxQty} of ${item}.`,
  takenOffMenu: (item: string) => `${item} is no longer on the menu.`,
  soldOut: (item: string) => `${item} is sold out.`,
  priceChanged: (item: string, before: number, now: number) =>
    `${item} now costs ${formatMoney(now)}, not ${formatMoney(before)}.`,

  photoMissing: 'Send one picture, as the form field “photo”.',
  photoTooLarge: `That photo is over ${LIMITS.photoBytes / 1024 / 1024} MB. Choose a smaller one.`,
  notAPhoto: 'That file is not a picture we can read. Choose a JPEG, PNG or WebP photo.',
} as const;
