import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { COMMON } from '@/strings/common';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeep }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={COMMON.discardTitle}
      confirmLabel={COMMON.discard}
      cancelLabel={COMMON.keepEditing}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

/** Asks before its page is left while `when` holds. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <DiscardDialog
      visible={!!leaving}
      onDiscard={() => leaving && navigation.dispatch(leaving)}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
