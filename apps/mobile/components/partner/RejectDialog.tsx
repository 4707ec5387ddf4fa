import { orderNote } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ConfirmDialog, TextField } from '@/components/ui';
import { useOrderStep } from '@/hooks/orders';
import { failureMessage } from '@/services/api';
import { BOARD_WORDS as WORDS } from '@/strings/partner';
import { space } from '@/theme';

interface RejectDialogProps {
  orderId: string;
  onClose: () => void;
}

export function RejectDialog({ orderId, onClose }: RejectDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState(false);
  const { mutate, isPending, error } = useOrderStep();
  const note = orderNote(typed);
  const reason = note.ok ? note.value : '';
  const missing = asked && !reason ? WORDS.reasonMissing : undefined;

  function reject(): void {
    setAsked(true);
    if (reason) mutate({ orderId, step: 'reject', reason }, { onSuccess: onClose });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={WORDS.rejectTitle}
      message={WORDS.rejectHint}
      confirmLabel={WORDS.rejectOrder}
      cancelLabel={WORDS.keepOrder}
      busy={isPending}
      error={error ? failureMessage(error) : undefined}
      onConfirm={reject}
      onCancel={onClose}
    >
      <View style={styles.reasons}>
        {WORDS.reasons.map((usual) => (
          <Chip key={usual} label={usual} onPress={() => setTyped(usual)} />
        ))}
      </View>
      <TextField
        label={WORDS.reason}
        value={typed}
        onChangeText={setTyped}
        error={note.ok ? missing : note.error}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
