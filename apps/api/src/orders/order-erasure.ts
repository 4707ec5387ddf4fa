import { ACCOUNT_WORDS, type Contact, type Point, type User } from '@frp/core';
import type { mongo } from 'mongoose';
import type { OrderRecord } from './schemas/order.schema';

interface Erasure {
  filter: mongo.Filter<OrderRecord>;
  $set: mongo.MatchKeysAndValues<OrderRecord>;
}

const nobody: Contact = { name: ACCOUNT_WORDS.deletedName, mobile: null };
const nowhere: Point = { text: '', lat: 0, lng: 0 };

/**
 * What goes from past orders when an account is erased. Amounts, dates and city stay, and so do
 * the other parties' own details: a driver's leaving does not blank a customer's history.
 */
export function erasureOf({ id, role }: User): Erasure {
  if (role === 'driver') {
    const $set = { 'driver.name': nobody.name, 'driver.mobile': null, 'driver.plate': '' };
    return { filter: { driverId: id }, $set };
  }
  const places = { pickup: nowhere, polyline: '', cancelReason: null };
  if (role === 'restaurant') {
    return { filter: { restaurantOwnerId: id }, $set: { restaurant: nobody, ...places } };
  }
  const typed = { dropoff: nowhere, recipient: null, description: null, note: '' };
  return { filter: { customerId: id }, $set: { customer: nobody, ...places, ...typed } };
}
