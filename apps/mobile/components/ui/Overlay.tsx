import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colours, COLUMN, NO_FOCUS_RING } from '@/theme';

export interface OverlayProps {
  visible: boolean;
  /** What a screen reader calls it. */
  label: string;
  /** Android's Back, Escape, or a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app, tab bar included. With a `Screen` inside, it is a full-screen modal. */
export function Overlay({ visible, label, onClose, children }: OverlayProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <BottomTabBarHeightContext value={undefined}>
        <View style={styles.column}>{children}</View>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.scrim, ...NO_FOCUS_RING },
  column: { ...COLUMN, pointerEvents: 'box-none' },
});
