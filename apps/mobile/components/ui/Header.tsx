import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { COMMON } from '@/strings/common';
import { colours, space, TOUCH } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A tab's header: a large title on the left, and no way back. */
  large?: boolean;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, large, onBack = goBack, action }: HeaderProps): ReactElement {
  return (
    <View style={[styles.row, large ? styles.large : styles.inner]}>
      {!large && <IconButton icon="arrow-back" label={COMMON.back} onPress={onBack} />}
      <Text
        heading={1}
        variant={large ? 'title' : 'bar'}
        centred={!large}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={!large && styles.balance}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  large: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.md },
  inner: { paddingHorizontal: space.sm, borderBottomWidth: 1, borderBottomColor: colours.rule },
  title: { flex: 1 },
  balance: { minWidth: TOUCH },
});
