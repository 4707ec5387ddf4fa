import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.55)} colour="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colours.primaryTint,
  },
});
