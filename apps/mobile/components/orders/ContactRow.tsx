import type { Contact } from '@frp/core';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, toast, type IconName } from '@/components/ui';
import { TRACKING_WORDS as WORDS } from '@/strings/tracking';
import { space, textRoom } from '@/theme';

interface ContactRowProps {
  contact: Contact;
  caption: string;
  icon: IconName;
  /** The order whose chat reaches this person, if one does. */
  chatOrderId?: string;
}

export function ContactRow({ contact, caption, icon, chatOrderId }: ContactRowProps): ReactElement {
  const { name, mobile } = contact;
  const call = (number: string): void =>
    void openURL(`tel:${number}`).catch(() => toast(WORDS.cannotCall(number), 'danger'));
  const buttons = (
    <View style={styles.buttons}>
      {!!mobile && (
        <IconButton
          icon="call"
          variant="tonal"
          label={WORDS.call(name)}
          onPress={() => call(mobile)}
        />
      )}
      {!!chatOrderId && (
        <IconButton
          icon="chat"
          variant="tonal"
          label={WORDS.chat(name)}
          onPress={() => router.push(`/chat/${chatOrderId}`)}
        />
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow last icon={icon} title={name} subtitle={caption} />
      </View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(140) },
  buttons: { flexDirection: 'row', gap: space.sm, marginLeft: 'auto', marginVertical: space.sm },
});
