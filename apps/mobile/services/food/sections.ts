import type { Menu, MenuCategory, MenuItem } from '@frp/core';

export interface MenuSection {
  key: string;
  category: MenuCategory;
  data: MenuItem[];
}

export const sectionsOf = ({ categories, items }: Menu): MenuSection[] =>
  categories.map((category) => ({
    key: category.id,
    category,
    data: items.filter((item) => item.categoryId === category.id),
  }));
