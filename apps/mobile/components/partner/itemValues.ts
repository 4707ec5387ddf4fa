import { accept, formatAmount, ItemPayload, readPayload, refuse, typedItemPrice } from '@frp/core';
import type { FieldErrors, MenuItem, Reading } from '@frp/core';
import type { ItemEdit } from '@/hooks/ownMenu';
import type { PhotoEdit } from '@/services/photos';

/** The item form, as typed. */
export interface ItemValues {
  categoryId: string;
  name: string;
  description: string;
  price: string;
  available: boolean;
  photo: PhotoEdit;
}

export const itemValues = (categoryId: string, item: MenuItem | undefined): ItemValues => ({
  categoryId,
  name: item?.name ?? '',
  description: item?.description ?? '',
  price: item ? formatAmount(item.priceCentavos) : '',
  available: item?.available ?? true,
  photo: 'keep',
});

export function readItem(values: ItemValues): Reading<ItemEdit, FieldErrors> {
  const price = typedItemPrice(values.price);
  const item = readPayload(ItemPayload, { ...values, priceCentavos: price.ok && price.value });
  if (item.ok) return accept({ item: item.value, photo: values.photo });
  return refuse(price.ok ? item.error : { ...item.error, price: price.error });
}
