import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows } from '@/theme';
import type { MapPadding } from './types';

const HEAD = 30;
const STEM = 18;

/** Stands still over the moving map, with its tip on the centre that the map reports. */
export function CentrePin({ padding }: { padding: MapPadding }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, padding]}>
      <View style={styles.spot} />
      <View style={styles.pin}>
        <View style={styles.head} />
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spot: {
    position: 'absolute',
    width: 10,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colours.scrim,
  },
  pin: { alignItems: 'center', transform: [{ translateY: -(HEAD + STEM) / 2 }] },
  head: {
    width: HEAD,
    height: HEAD,
    borderRadius: radius.full,
    borderWidth: 10,
    borderColor: colours.primary,
    backgroundColor: colours.surface,
    ...shadows.floating,
  },
  stem: { width: 3, height: STEM, backgroundColor: colours.primary },
});
