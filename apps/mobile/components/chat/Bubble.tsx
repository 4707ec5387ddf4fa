import type { Message } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { CHAT_WORDS } from '@/strings/chat';
import { formatTime } from '@/strings/format';
import { colours, radius, space } from '@/theme';

export function Bubble({ message, mine }: { message: Message; mine: boolean }): ReactElement {
  const time = formatTime(message.sentAt);
  return (
    <View accessible style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <Text selectable colour={mine ? 'onPrimary' : 'strong'}>
        {message.text}
      </Text>
      <Text variant="caption" colour={mine ? 'onPrimary' : 'secondary'}>
        {mine ? CHAT_WORDS.sent(time) : time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.photo,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colours.primary,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colours.page,
  },
});
