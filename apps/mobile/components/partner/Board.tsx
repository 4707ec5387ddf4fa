import type { Order } from '@frp/core';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Segmented, type IconName } from '@/components/ui';
import { useScreenAwake } from '@/hooks/keepAwake';
import { BOARD_WORDS as WORDS } from '@/strings/partner';
import { colours, space } from '@/theme';
import { Ticket } from './Ticket';

const COLUMNS = ['placed', 'preparing', 'ready'] as const;
type Column = (typeof COLUMNS)[number];

const ICONS: Record<Column, IconName> = {
  placed: 'notifications-none',
  preparing: 'soup-kitchen',
  ready: 'takeout-dining',
};

/** Three columns side by side, one to a screen, each with its oldest order on top. */
export function Board({ orders }: { orders: Order[] }): ReactElement {
  useScreenAwake();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const show = (index: number): void => pager.current?.scrollTo({ x: index * width });

  const columns = COLUMNS.map((status) => ({
    status,
    tickets: orders.filter((order) => order.status === status).reverse(),
  }));

  return (
    <>
      <View style={styles.tabs}>
        <Segmented
          label={WORDS.columns}
          options={columns.map(({ status, tickets }) => ({
            value: status,
            label: WORDS.column(WORDS[status].name, tickets.length),
          }))}
          value={COLUMNS[shown]}
          onChange={(status) => show(COLUMNS.indexOf(status))}
        />
      </View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        // A hidden tab measures zero in a browser, which would lose the place.
        onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {columns.map(({ status, tickets }, index) => (
          <ScrollView
            key={status}
            role="region"
            aria-label={WORDS[status].name}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={{ width }}
            contentContainerStyle={styles.column}
          >
            {tickets.map((order) => (
              <Ticket
                key={order.id}
                order={order}
                onStep={() => tickets.length === 1 && show(index + 1)}
              />
            ))}
            {tickets.length === 0 && (
              <EmptyState
                icon={ICONS[status]}
                title={WORDS[status].emptyTitle}
                message={WORDS[status].emptyHint}
              />
            )}
          </ScrollView>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colours.surface,
  },
  pager: { flex: 1 },
  column: { flexGrow: 1, gap: space.md, padding: space.gutter },
});
