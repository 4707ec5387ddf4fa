import type { OrderItem } from '../orders/models';
import { FOOD_WORDS as WORDS } from '../wording/food';
import type { MenuItem } from './models';

/** Why a cart line can no longer be had at its price, given its item as the menu has it now. */
export function changeSince(line: OrderItem, item: MenuItem | undefined): string | undefined {
  if (!item) return WORDS.takenOffMenu(line.name);
  if (!item.available) return WORDS.soldOut(item.name);
  return item.priceCentavos === line.priceCentavos
    ? undefined
    : WORDS.priceChanged(item.name, line.priceCentavos, item.priceCentavos);
}

export const lineOf = ({ id, name, priceCentavos }: MenuItem, qty: number): OrderItem => ({
  menuItemId: id,
  name,
  priceCentavos,
  qty,
});

export const subtotalOf = (lines: readonly OrderItem[]): number =>
  lines.reduce((sum, line) => sum + line.priceCentavos * line.qty, 0);
