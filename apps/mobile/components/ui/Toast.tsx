import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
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

function ToastCard({ message: shown }: MessageComponentProps): ReactElement {
  // The library passes on all that was shown, though its type lists less.
  const { message, type, ...handlers } = shown as MessageOptions;
  const marginTop = useSafeAreaInsets().top + space.sm;
  const open = (): void => {
    hideMessage();
    handlers.onPress?.();
  };
  return (
    <Pressable
      role="alert"
      onPress={open}
      style={[styles.toast, type === 'danger' && styles.danger, { marginTop }]}
    >
      <Icon name={type === 'success' ? 'check-circle' : 'info-outline'} colour="onPrimary" />
      <Text variant="label" colour="onPrimary" style={styles.text}>
        {message}
      </Text>
    </Pressable>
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
