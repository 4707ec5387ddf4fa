import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, shadows, space } from '@/theme';
import { Footer } from './Footer';
import { ScrollBody } from './ScrollBody';

export interface SheetProps {
  children: ReactNode;
  /** Stays put above what scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Lets a map keep its pins out from under the sheet. */
  onHeight?: (height: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The last child of a column: as tall as its content, up to `maxHeight`, then scrolling inside. */
export function Sheet({ children, header, footer, onHeight, style }: SheetProps): ReactElement {
  return (
    <View
      style={[styles.sheet, style]}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
    >
      <View style={styles.handle} />
      {header}
      <ScrollBody aboveFooter={!!footer} contentContainerStyle={styles.content}>
        {children}
      </ScrollBody>
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '62%',
    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
    ...shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colours.border,
  },
  content: { gap: space.md, paddingTop: space.xs },
});
