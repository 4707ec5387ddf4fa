import type { QuoteOption } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { TRIP_WORDS } from '@/strings/booking';
import { COMMON } from '@/strings/common';
import { colours, shadows, space, TOUCH } from '@/theme';

export const MAP_HEADER_HEIGHT = TOUCH + space.sm;

interface MapHeaderProps {
  title: string;
  option: QuoteOption | undefined;
}

/** Floats over the map: the way back, the page's name, and the length of the route on show. */
export function MapHeader({ title, option }: MapHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-back" label={COMMON.back} variant="floating" onPress={goBack} />
      <View style={styles.pill}>
        <Text heading={1} variant="label">
          {title}
        </Text>
        {option && <Text variant="caption">{TRIP_WORDS.route(option)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: TOUCH,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: TOUCH / 2,
    backgroundColor: colours.surface,
    ...shadows.floating,
  },
});
