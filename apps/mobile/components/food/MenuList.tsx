import { lineOf, type Menu, type Restaurant } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Chips, EmptyState, Text } from '@/components/ui';
import { useCart, useCartFiller } from '@/hooks/cart';
import { useBottomInset } from '@/hooks/navigation';
import { sectionsOf } from '@/services/food/sections';
import { MENU_WORDS as WORDS } from '@/strings/food';
import { space } from '@/theme';
import { DishRow } from './DishRow';
import { ReplaceCartDialog } from './ReplaceCartDialog';
import { RestaurantHeading } from './RestaurantHeading';

const ALL = { value: 'all', label: WORDS.all };

export function MenuList({
  restaurant,
  menu,
}: {
  restaurant: Restaurant;
  menu: Menu;
}): ReactElement {
  const { lines } = useCart();
  const filler = useCartFiller();
  const [chosen, setChosen] = useState<string>(ALL.value);
  const paddingBottom = space.sm + useBottomInset();

  const sections = sectionsOf(menu).filter(({ data }) => data.length > 0);
  const only = sections.find(({ key }) => key === chosen);
  const pills = sections.map(({ key, category }) => ({ value: key, label: category.name }));

  const header = (
    <>
      <RestaurantHeading restaurant={restaurant} />
      {pills.length > 1 && (
        <View style={styles.pills}>
          <Chips
            label={WORDS.categories}
            options={[ALL, ...pills]}
            value={only?.key ?? ALL.value}
            onChange={setChosen}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <SectionList
        tabIndex={0}
        sections={only ? [only] : sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="restaurant-menu" title={WORDS.emptyTitle} message={WORDS.emptyHint} />
        }
        renderSectionHeader={({ section }) => (
          <Text heading={3} variant="section" style={[styles.row, styles.section]}>
            {section.category.name}
          </Text>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <DishRow
              item={item}
              qty={lines.find((line) => line.menuItemId === item.id)?.qty ?? 0}
              storeOpen={restaurant.openNow}
              onChange={(qty) => filler.set(restaurant, [lineOf(item, qty)])}
            />
          </View>
        )}
      />
      <ReplaceCartDialog filler={filler} />
    </>
  );
}

const styles = StyleSheet.create({
  pills: { paddingLeft: space.gutter, paddingBottom: space.sm },
  row: { marginHorizontal: space.gutter, marginBottom: space.md },
  section: { marginTop: space.sm },
});
