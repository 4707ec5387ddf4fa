import type { Point } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { ORDER_WORDS } from '@/strings/orders';
import { space } from '@/theme';

function Stop({ icon, label, at }: { icon: IconName; label: string; at: Point }): ReactElement {
  return (
    <View style={styles.stop}>
      <Icon name={icon} size={20} colour={icon === 'flag' ? 'primary' : 'strong'} />
      <View style={styles.words}>
        <Text variant="caption">{label}</Text>
        <Text>{at.text}</Text>
      </View>
    </View>
  );
}

export function Stops({ pickup, dropoff }: { pickup: Point; dropoff: Point }): ReactElement {
  return (
    <View style={styles.stops}>
      <Stop icon="trip-origin" label={ORDER_WORDS.pickup} at={pickup} />
      <Stop icon="flag" label={ORDER_WORDS.dropoff} at={dropoff} />
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: space.md },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
