import { FOOD_WORDS as WORDS, MENU_LIMITS } from '@frp/core';
import type { CategoryChangePayload, CategoryPayload, ItemChangePayload } from '@frp/core';
import type { ItemPayload, Menu, MenuCategory, MenuItem } from '@frp/core';
import { Types } from 'mongoose';
import { Failure } from '../common/failure';

/** Changes a restaurant's menu in place, or throws a `Failure`. */
export type MenuEdit<T> = (menu: Menu, restaurantId: string) => T;

const newId = (): string => new Types.ObjectId().toHexString();

export function found<T extends { id: string }>(entries: T[], id: string): T {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new Failure('not_found');
  return entry;
}

function ownCategory({ categories }: Menu, id: string): string {
  if (categories.some((category) => category.id === id)) return id;
  throw Failure.onField('invalid', 'categoryId', WORDS.noSuchCategory);
}

const putInOrder = ({ categories }: Menu): void => void categories.sort((a, b) => a.sort - b.sort);

export const addCategory =
  ({ name, sort }: CategoryPayload): MenuEdit<MenuCategory> =>
  (menu, restaurantId) => {
    if (menu.categories.length >= MENU_LIMITS.categories) {
      throw new Failure('wrong_state', { message: WORDS.tooManyCategories });
    }
    const last = menu.categories.at(-1)?.sort ?? -1;
    const category = { id: newId(), restaurantId, name, sort: sort ?? last + 1 };
    menu.categories.push(category);
    putInOrder(menu);
    return category;
  };

export const changeCategory =
  (id: string, { name, sort }: CategoryChangePayload): MenuEdit<MenuCategory> =>
  (menu) => {
    const category = found(menu.categories, id);
    category.name = name ?? category.name;
    category.sort = sort ?? category.sort;
    putInOrder(menu);
    return category;
  };

/** Gives the items that went with it. */
export const removeCategory =
  (id: string): MenuEdit<MenuItem[]> =>
  (menu) => {
    menu.categories.splice(menu.categories.indexOf(found(menu.categories, id)), 1);
    const removed = menu.items.filter((item) => item.categoryId === id);
    menu.items = menu.items.filter((item) => item.categoryId !== id);
    return removed;
  };

export const addItem =
  (payload: ItemPayload): MenuEdit<MenuItem> =>
  (menu, restaurantId) => {
    if (menu.items.length >= MENU_LIMITS.items) {
      throw new Failure('wrong_state', { message: WORDS.tooManyItems });
    }
    const item = {
      id: newId(),
      restaurantId,
      categoryId: ownCategory(menu, payload.categoryId),
      name: payload.name,
      description: payload.description ?? '',
      priceCentavos: payload.priceCentavos,
      photoUrl: null,
      available: payload.available ?? true,
    };
    menu.items.push(item);
    return item;
  };

export const changeItem =
  (id: string, changes: ItemChangePayload): MenuEdit<MenuItem> =>
  (menu) => {
    const item = found(menu.items, id);
    item.categoryId = ownCategory(menu, changes.categoryId ?? item.categoryId);
    item.name = changes.name ?? item.name;
    item.description = changes.description ?? item.description;
    item.priceCentavos = changes.priceCentavos ?? item.priceCentavos;
    item.available = changes.available ?? item.available;
    return item;
  };

/** Gives the address of the photo that the item had. */
export const attachPhoto =
  (id: string, photoUrl: string | null): MenuEdit<string | null> =>
  (menu) => {
    const item = found(menu.items, id);
    const before = item.photoUrl;
    item.photoUrl = photoUrl;
    return before;
  };

export const removeItem =
  (id: string): MenuEdit<MenuItem[]> =>
  ({ items }) =>
    items.splice(items.indexOf(found(items, id)), 1);
