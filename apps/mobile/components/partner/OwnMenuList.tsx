import type { Menu, MenuItem } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button, EmptyState, IconButton, Text } from '@/components/ui';
import { sectionsOf, type MenuSection } from '@/services/food/sections';
import { EDITOR_WORDS as WORDS } from '@/strings/partner';
import { space } from '@/theme';
import { CategoryEditor } from './CategoryEditor';
import { ItemEditor } from './ItemEditor';
import { OwnDishRow } from './OwnDishRow';

export function OwnMenuList({ menu }: { menu: Menu }): ReactElement {
  const [category, setCategory] = useState<{ section?: MenuSection }>();
  const [dish, setDish] = useState<{ categoryId: string; item?: MenuItem }>();
  const addCategory = { label: WORDS.addCategory, onPress: () => setCategory({}) };
  return (
    <>
      <SectionList
        tabIndex={0}
        sections={sectionsOf(menu)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="restaurant-menu"
            title={WORDS.emptyTitle}
            message={WORDS.emptyHint}
            action={addCategory}
          />
        }
        ListHeaderComponent={
          menu.categories.length > 0 ? (
            <Button {...addCategory} compact variant="tonal" icon="add" />
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <Text heading={2} variant="section" style={styles.name}>
              {section.category.name}
            </Text>
            <IconButton
              icon="edit"
              colour="secondary"
              label={WORDS.edit(section.category.name)}
              onPress={() => setCategory({ section })}
            />
            <IconButton
              icon="add"
              variant="filled"
              label={WORDS.addItemTo(section.category.name)}
              onPress={() => setDish({ categoryId: section.key })}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <OwnDishRow item={item} onEdit={() => setDish({ categoryId: item.categoryId, item })} />
        )}
        renderSectionFooter={({ section }) =>
          section.data.length > 0 ? null : <Text variant="secondary">{WORDS.noItems}</Text>
        }
      />
      {category && <CategoryEditor {...category} onClose={() => setCategory(undefined)} />}
      {dish && (
        <ItemEditor {...dish} categories={menu.categories} onClose={() => setDish(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, padding: space.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.sm },
  name: { flex: 1 },
});
