import type { CategoryPayload, ItemPayload, Menu, MenuItem } from '@frp/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '@/services/api';
import { savePhoto, type PhotoEdit } from '@/services/photos';

const MENU_KEY = ['own-menu'];
const CATEGORIES = '/store/categories';
const ITEMS = '/store/items';

export type MenuWrite<Input = void> = UseMutationResult<unknown, Error, Input>;

export const useOwnMenu = (): UseQueryResult<Menu> =>
  useQuery({
    queryKey: MENU_KEY,
    queryFn: ({ signal }) => api.get<Menu>('/store/menu', { signal }),
  });

function useMenuWrite<Input>(mutationFn: (input: Input) => Promise<unknown>): MenuWrite<Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => client.invalidateQueries({ queryKey: MENU_KEY }),
  });
}

export const useSaveCategory = (id: string | undefined): MenuWrite<CategoryPayload> =>
  useMenuWrite((category: CategoryPayload) =>
    id ? api.patch(`${CATEGORIES}/${id}`, category) : api.post(CATEGORIES, category),
  );

export const useDeleteCategory = (id: string): MenuWrite =>
  useMenuWrite(() => api.delete(`${CATEGORIES}/${id}`));

export interface ItemEdit {
  item: ItemPayload;
  photo: PhotoEdit;
}

export function useSaveItem(id: string | undefined): MenuWrite<ItemEdit> {
  // A new item whose photo was refused exists already, so the next try must change it.
  const savedId = useRef(id);
  return useMenuWrite(async ({ item, photo }: ItemEdit) => {
    const saved = await (savedId.current
      ? api.patch<MenuItem>(`${ITEMS}/${savedId.current}`, item)
      : api.post<MenuItem>(ITEMS, item));
    savedId.current = saved.id;
    await savePhoto(`${ITEMS}/${saved.id}`, photo);
  });
}

export const useSwitchItem = (id: string): MenuWrite<boolean> =>
  useMenuWrite((available: boolean) => api.patch(`${ITEMS}/${id}`, { available }));

export const useDeleteItem = (id: string): MenuWrite =>
  useMenuWrite(() => api.delete(`${ITEMS}/${id}`));
