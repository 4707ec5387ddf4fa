import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/session';
import { TRIP_WORDS } from '@/strings/booking';
import { HOME_WORDS } from '@/strings/home';
import { colours, radius, shadows, space } from '@/theme';

export function Greeting({ onSearch }: { onSearch: () => void }): ReactElement {
  return (
    <View style={styles.panel}>
      <Text heading={1} variant="heading" colour="primaryDark">
        {HOME_WORDS.greeting(useUser().name)}
      </Text>
      <Text variant="secondary" colour="primaryDark">
        {HOME_WORDS.tagline}
      </Text>
      <Touchable onPress={onSearch} style={styles.search}>
        <Icon name="search" colour="primary" />
        <Text variant="bar">{TRIP_WORDS.ask.dropoff}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, borderRadius: radius.bar, backgroundColor: colours.primaryTint },
  search: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.base,
    backgroundColor: colours.surface,
    ...shadows.card,
  },
});
