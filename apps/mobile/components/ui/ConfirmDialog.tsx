import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COMMON } from '@/strings/common';
import { colours, radius, space } from '@/theme';
import { Button } from './Button';
import { KeyboardSafe } from './KeyboardSafe';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Stands in for `Alert.alert`, which does nothing in a browser and cannot show a failure. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = COMMON.cancel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay visible={visible} label={title} onClose={() => busy || onCancel()}>
      <KeyboardSafe style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text heading={2} variant="section">
              {title}
            </Text>
            {!!message && <Text>{message}</Text>}
            {children}
            <Notice message={error} />
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                busy={busy}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="plain" disabled={busy} onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </KeyboardSafe>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { justifyContent: 'center', paddingHorizontal: space.gutter, pointerEvents: 'box-none' },
  dialog: { maxHeight: '86%', borderRadius: radius.sheet, backgroundColor: colours.surface },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  buttons: { gap: space.xs, marginTop: space.sm },
});
