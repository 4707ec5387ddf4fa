import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/hooks/online';
import { COMMON } from '@/strings/common';
import { colours, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={18} />
      <Text variant="label" style={styles.text}>
        {COMMON.offlineBanner}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colours.accent,
  },
  text: { flexShrink: 1 },
});
