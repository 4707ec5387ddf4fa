import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '@/strings/common';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { KeyboardSafe } from './KeyboardSafe';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ModalSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A sheet over a dimmed page, for a short form or a detail. */
export function ModalSheet({ visible, title, onClose, ...sheet }: ModalSheetProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Text heading={2} variant="section" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={COMMON.close} onPress={onClose} />
    </View>
  );
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <KeyboardSafe style={styles.through}>
        <Sheet {...sheet} header={header} style={styles.sheet} />
      </KeyboardSafe>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  sheet: { maxHeight: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
});
