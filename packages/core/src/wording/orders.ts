import { LIMITS } from '../basics/limits';

const minutes = (seconds: number): string => `${seconds / 60} minutes`;

export const ORDER_WORDS = {
  parcelLeavesCity: 'A parcel must stay within one city.',
  beyondDelivery: `This restaurant delivers up to ${LIMITS.restaurantRangeM / 1000} km away.`,
  notQuoted: 'That choice is not part of this quote.',
  notRetriable: 'Only your own order that found no driver can be retried.',
  positionNeeded: 'Give both lat and lng, or neither.',
  driverOnTheWay: 'A driver has accepted, so this can no longer be cancelled.',
  kitchenStarted: 'The restaurant has accepted, so this can no longer be cancelled.',
  notReady: 'The restaurant has not marked this order ready yet.',
  notCash: 'This order is paid online. There is no cash to collect.',
  waitBeforeNoShow: `Wait ${minutes(LIMITS.noShowWaitS)} after arriving before you end this as a no-show.`,
  chatClosed: 'Chat is open only while a driver is on this order.',
  unreadableFrame: 'A frame must be JSON with a known event: {"event": …, "data": …}.',
} as const;

export const CANCEL_REASONS = {
  customer: 'Cancelled by the customer.',
  rejected: 'The restaurant could not take this order.',
  unanswered: `The restaurant did not answer within ${minutes(LIMITS.restaurantAnswerS)}.`,
  noDriver: `No driver was found within ${minutes(LIMITS.readyWithoutDriverS)} of the food being ready.`,
  noShow: 'Nobody came to meet the driver.',
  accountClosed: 'An account on this order was closed.',
} as const;

export const ORDER_FLAGS = {
  accountClosed: (role: string) => `The ${role}'s account was suspended or deleted mid-order.`,
} as const;
