import type { Order } from '@frp/core';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, toast } from '@/components/ui';
import { directionsUrl } from '@/services/directions';
import { isCarrying } from '@/services/orders/job';
import { JOB_WORDS as WORDS } from '@/strings/driver';
import { space } from '@/theme';

export function NextStop({ order }: { order: Order }): ReactElement {
  const end = isCarrying(order) ? 'dropoff' : 'pickup';
  const navigate = (): void =>
    void openURL(directionsUrl(order[end])).catch(() => toast(WORDS.cannotNavigate, 'danger'));
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="secondary">{WORDS.nextStop[end]}</Text>
        <Text heading={2} variant="bar">
          {order[end].text}
        </Text>
      </View>
      <Button compact variant="tonal" icon="navigation" label={WORDS.navigate} onPress={navigate} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 150 },
});
