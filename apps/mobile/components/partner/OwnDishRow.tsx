import type { MenuItem } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DishSummary } from '@/components/food/DishSummary';
import { FoodPhoto } from '@/components/food/FoodPhoto';
import { Card, Icon, SwitchRow, toast, Touchable } from '@/components/ui';
import { useSwitchItem } from '@/hooks/ownMenu';
import { failureMessage } from '@/services/api';
import { MENU_WORDS } from '@/strings/food';
import { EDITOR_WORDS as WORDS } from '@/strings/partner';
import { colours, space } from '@/theme';

export function OwnDishRow({ item, onEdit }: { item: MenuItem; onEdit: () => void }): ReactElement {
  const { mutate, isPending, variables } = useSwitchItem(item.id);
  const available = isPending ? variables : item.available;
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={WORDS.editItem} onPress={onEdit} style={styles.dish}>
        <FoodPhoto shape="thumb" photoUrl={item.photoUrl} faded={!available} />
        <DishSummary item={item} />
        <Icon name="edit" size={20} colour="secondary" />
      </Touchable>
      <SwitchRow
        label={available ? WORDS.available : MENU_WORDS.soldOut}
        aria-label={WORDS.availableItem(item.name)}
        value={available}
        disabled={isPending}
        onChange={(on) =>
          mutate(on, { onError: (error) => toast(failureMessage(error), 'danger') })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingBottom: space.xs },
  dish: {
    flexDirection: 'row',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.rule,
  },
});
