import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours } from '@/theme';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { KeyboardSafe } from './KeyboardSafe';
import { OfflineBanner } from './OfflineBanner';
import { ScrollBody } from './ScrollBody';

interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** A header of the page's own, in place of the titled one. */
  header?: ReactNode;
  /** A grey page, for white cards. */
  grey?: boolean;
  /** False when the content scrolls by itself or is a map. It then gets no padding. */
  scroll?: boolean;
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  title,
  header,
  grey,
  scroll = true,
  footer,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardSafe style={grey ? styles.grey : styles.white}>
      <View style={[styles.white, { paddingTop: top }]}>
        {title === undefined ? header : <Header title={title} {...headerProps} />}
      </View>
      <OfflineBanner />
      {scroll ? (
        <ScrollBody aboveFooter={!!footer} contentContainerStyle={contentStyle}>
          {children}
        </ScrollBody>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  white: { backgroundColor: colours.surface },
  grey: { backgroundColor: colours.page },
  fill: { flex: 1 },
});
