import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Text, Touchable } from '@/components/ui';
import { useCurrentPlace } from '@/hooks/useCurrentPlace';
import { HOME_WORDS } from '@/strings/home';
import { PLACE_WORDS } from '@/strings/places';
import { space } from '@/theme';

/** Where the phone is, or why that is not known. A tap looks again. */
export function LocationRow(): ReactElement {
  const { status, place, refresh } = useCurrentPlace(useIsFocused());
  const known = status === 'ready' || status === 'locating';
  return (
    <Touchable accessibilityHint={HOME_WORDS.lookAgain} onPress={refresh} style={styles.row}>
      <IconDisc name={known ? 'my-location' : 'location-off'} />
      <View style={styles.words}>
        <Text variant="caption">{PLACE_WORDS.current}</Text>
        <Text variant={known ? 'strong' : 'secondary'} colour="strong">
          {status === 'ready' ? place?.text : PLACE_WORDS.location[status]}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
