import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '@/hooks/navigation';
import { colours, space } from '@/theme';

/** The white bar that holds a page's main button clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), space.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
    backgroundColor: colours.surface,
  },
});
