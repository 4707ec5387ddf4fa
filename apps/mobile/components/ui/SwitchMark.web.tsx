import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/theme';

/** Only a picture: react-native-web's Switch would put a second control inside the row's. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colours.surface },
});
