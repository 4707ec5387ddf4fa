import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, shadows, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastKind = 'success' | 'danger' | 'info';

const READING_MS_PER_CHAR = 60;

/** A passing message. It lies under any open `Overlay`, so use a `Notice` inside one. */
export function toast(message: string, kind: ToastKind = 'success'): void {
  showMessage({ message, type: kind, duration: 2_000 + message.length * READING_MS_PER_CHAR });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message: { message, type } }: MessageComponentProps): ReactElement {
  const marginTop = useSafeAreaInsets().top + space.sm;
  return (
    <View role="alert" style={[styles.toast, type === 'danger' && styles.danger, { marginTop }]}>
      <Icon name={type === 'success' ? 'check-circle' : 'info-outline'} colour="onPrimary" />
      <Text variant="label" colour="onPrimary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

export function ToastHost(): ReactElement {
  return <FlashMessage position="top" MessageComponent={ToastCard} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    padding: space.md,
    borderRadius: radius.base,
    backgroundColor: colours.strong,
    ...shadows.floating,
  },
  danger: { backgroundColor: colours.danger },
  text: { flex: 1 },
});
