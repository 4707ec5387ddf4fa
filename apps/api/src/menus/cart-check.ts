import { changeSince, FOOD_WORDS as WORDS, LIMITS, lineOf } from '@frp/core';
import type { CartLinePayload, FieldErrors, Menu, MenuItem, OrderItem } from '@frp/core';
import { Failure } from '../common/failure';

const itemOn = ({ items }: Menu, id: string): MenuItem | undefined =>
  items.find((item) => item.id === id);

/** Refuses, naming each one, any lines that the menu no longer offers at their price. */
export function confirmLines(menu: Menu, lines: readonly OrderItem[]): void {
  const fields: FieldErrors = {};
  for (const [index, line] of lines.entries()) {
    const change = changeSince(line, itemOn(menu, line.menuItemId));
    if (change) fields[`items.${index}`] = change;
  }
  const message = Object.values(fields).join(' ');
  if (message) throw new Failure('menu_changed', { message, fields });
}

/** The cart at the menu's prices. An item named twice becomes one line. */
export function priceLines(menu: Menu, cart: readonly CartLinePayload[]): OrderItem[] {
  const merged = new Map<string, OrderItem>();
  for (const [index, { menuItemId, qty }] of cart.entries()) {
    const item = itemOn(menu, menuItemId);
    if (!item) throw Failure.onField('invalid', `items.${index}.menuItemId`, WORDS.notOnMenu);
    const line = lineOf(item, qty + (merged.get(menuItemId)?.qty ?? 0));
    if (line.qty > LIMITS.itemMaxQty) {
      throw Failure.onField('invalid', `items.${index}.qty`, WORDS.tooManyOf(item.name));
    }
    merged.set(menuItemId, line);
  }
  const lines = [...merged.values()];
  confirmLines(menu, lines);
  return lines;
}
