import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '@/hooks/navigation';
import { space } from '@/theme';

interface ScrollBodyProps extends ScrollViewProps {
  /** Whether a footer below it already keeps clear of the home bar. */
  aboveFooter: boolean;
}

export function ScrollBody({
  aboveFooter,
  contentContainerStyle,
  ...rest
}: ScrollBodyProps): ReactElement {
  const inset = useBottomInset();
  const paddingBottom = space.gutter + (aboveFooter ? 0 : inset);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.lg },
});
