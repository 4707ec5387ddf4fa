import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';
import { AUTH } from '@/strings/auth';
import { COMMON } from '@/strings/common';
import { space } from '@/theme';

export function Wordmark(): ReactElement {
  return (
    <View style={styles.mark}>
      <View style={styles.services}>
        <IconDisc name="restaurant" size={52} />
        <IconDisc name="two-wheeler" size={76} />
        <IconDisc name="inventory-2" size={52} />
      </View>
      <Text heading={1} variant="title" colour="primaryDark" centred>
        {COMMON.appName}
      </Text>
      <Text variant="secondary" centred>
        {AUTH.tagline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  services: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginBottom: space.sm,
  },
});
