import { LIMITS, type MenuItem } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Stepper } from '@/components/ui';
import { MENU_WORDS as WORDS } from '@/strings/food';
import { space } from '@/theme';
import { DishSummary } from './DishSummary';
import { FoodPhoto } from './FoodPhoto';

interface DishRowProps {
  item: MenuItem;
  qty: number;
  storeOpen: boolean;
  onChange: (qty: number) => void;
}

function Control({ item, qty, storeOpen, onChange }: DishRowProps): ReactElement {
  if (!item.available) return <Badge label={WORDS.soldOut} />;
  if (qty > 0) {
    const max = storeOpen ? LIMITS.itemMaxQty : qty;
    return <Stepper label={item.name} value={qty} max={max} onChange={onChange} />;
  }
  return (
    <Button
      compact
      pill
      variant="tonal"
      icon="add"
      label={WORDS.add}
      aria-label={WORDS.addItem(item.name)}
      disabled={!storeOpen}
      onPress={() => onChange(1)}
      style={styles.add}
    />
  );
}

export function DishRow(props: DishRowProps): ReactElement {
  const { item } = props;
  return (
    <Card bordered style={styles.row}>
      <DishSummary item={item} />
      <View style={styles.side}>
        {!!item.photoUrl && (
          <FoodPhoto
            shape="thumb"
            photoUrl={item.photoUrl}
            faded={!item.available}
            style={styles.photo}
          />
        )}
        <View>
          <Control {...props} />
        </View>
      </View>
    </Card>
  );
}

/** As wide as the stepper, so that adding a dish moves nothing. */
const SIDE = 108;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: space.md, paddingLeft: space.lg },
  side: { minWidth: SIDE, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  photo: { width: SIDE },
  add: { minWidth: SIDE },
});
