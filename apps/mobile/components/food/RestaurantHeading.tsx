import type { Restaurant } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Text, type IconName } from '@/components/ui';
import { schedulesOf } from '@/services/food/schedules';
import { MENU_WORDS, scheduleLabel } from '@/strings/food';
import { colours, radius, space } from '@/theme';
import { FoodPhoto } from './FoodPhoto';
import { OpenBadge } from './OpenBadge';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} colour="secondary" />
      <Text variant="secondary" style={styles.grow}>
        {text}
      </Text>
    </View>
  );
}

export function RestaurantHeading({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const { name, photoUrl, addressText, hours, openNow } = restaurant;
  return (
    <>
      <FoodPhoto shape="cover" photoUrl={photoUrl} faded={!openNow} style={styles.photo} />
      <View style={styles.panel}>
        <View style={styles.line}>
          <Text heading={2} variant="heading" style={styles.grow}>
            {name}
          </Text>
          <OpenBadge open={openNow} />
        </View>
        <Fact icon="place" text={addressText} />
        <Fact icon="schedule" text={schedulesOf(hours).map(scheduleLabel).join('\n')} />
        {!openNow && <Notice tone="waiting" message={MENU_WORDS.closed} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 190 },
  panel: {
    gap: space.sm,
    marginTop: -radius.bar,
    padding: space.gutter,
    paddingBottom: space.lg,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colours.surface,
  },
  line: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
});
