import { MessagePayload, readPayload } from '@frp/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { IconButton, TextField } from '@/components/ui';
import { useSendMessage } from '@/hooks/chat';
import { failureMessage } from '@/services/api';
import { CHAT_WORDS as WORDS } from '@/strings/chat';

export function Composer({ orderId }: { orderId: string }): ReactElement {
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error, variables: last } = useSendMessage(orderId);
  const reading = readPayload(MessagePayload, { text: typed });
  const fault = !reading.ok && typed.trim() !== '' ? reading.error.text : undefined;

  const send = (): void => {
    if (!reading.ok || isPending) return;
    const { text } = reading.value;
    // A failed try may have been stored, so trying the same words again reuses its id.
    const messageId = error && last.text === text ? last.messageId : randomUUID();
    const keepWhatFollowed = (now: string): string =>
      now.startsWith(typed) ? now.slice(typed.length) : now;
    mutate({ text, messageId }, { onSuccess: () => setTyped(keepWhatFollowed) });
  };

  return (
    <TextField
      hideLabel
      label={WORDS.field}
      placeholder={WORDS.field}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={send}
      enterKeyHint="send"
      blurOnSubmit={false}
      error={fault ?? (error ? WORDS.notSent(failureMessage(error)) : undefined)}
      trailing={
        <IconButton
          icon="send"
          variant="filled"
          label={WORDS.send}
          disabled={!reading.ok || isPending}
          onPress={send}
        />
      }
    />
  );
}
