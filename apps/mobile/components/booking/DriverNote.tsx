import { LIMITS } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, ModalSheet, Text, TextField, Touchable } from '@/components/ui';
import { TRIP_WORDS as WORDS } from '@/strings/booking';
import { space } from '@/theme';

interface DriverNoteProps {
  note: string;
  onChange: (note: string) => void;
}

/** One line in the form; typing happens in a sheet of its own, clear of the keyboard. */
export function DriverNote({ note, onChange }: DriverNoteProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const written = note.trim().replaceAll('\n', ' · ');
  return (
    <>
      <Touchable
        aria-label={written ? WORDS.end(WORDS.note, written) : undefined}
        onPress={() => setOpen(true)}
        style={styles.row}
      >
        <Icon name="edit-note" colour="primary" />
        <Text
          variant="secondary"
          colour={written ? 'strong' : 'secondary'}
          numberOfLines={2}
          style={styles.words}
        >
          {written || WORDS.addNote}
        </Text>
        <Icon name="chevron-right" size={20} colour="secondary" />
      </Touchable>
      <ModalSheet
        visible={open}
        title={WORDS.note}
        onClose={close}
        footer={<Button label={WORDS.noteDone} onPress={close} />}
      >
        <TextField
          label={WORDS.note}
          hideLabel
          multiline
          autoFocus
          maxLength={LIMITS.noteChars}
          placeholder={WORDS.noteHint}
          value={note}
          onChangeText={onChange}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  words: { flex: 1 },
});
