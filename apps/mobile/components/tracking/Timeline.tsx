import { isActive, isFulfilled, type Order } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { timelineRows } from '@/services/orders/timeline';
import { formatTime } from '@/strings/format';
import { statusLabel } from '@/strings/orders';
import { TRACKING_WORDS } from '@/strings/tracking';
import { colours, radius, space } from '@/theme';

const MARK = 22;

export function Timeline({ order }: { order: Order }): ReactElement {
  const rows = timelineRows(order);
  return (
    <View role="list" aria-label={TRACKING_WORDS.timeline}>
      {rows.map(({ status, at }, index) => {
        const time = at && formatTime(at);
        const failed = !isActive(status) && !isFulfilled(status);
        const underWay = status === order.status && isActive(status);
        const next = rows[index + 1];
        return (
          <View
            key={status}
            role="listitem"
            accessible
            aria-label={TRACKING_WORDS.step(statusLabel(status), time)}
            style={styles.row}
          >
            <View style={styles.track}>
              <View style={[styles.line, !!at && styles.done, index === 0 && styles.none]} />
              <View style={[styles.mark, !!at && styles.done, failed && styles.failed]}>
                {underWay && <View style={styles.dot} />}
                {!!at && !underWay && (
                  <Icon name={failed ? 'close' : 'check'} size={14} colour="onPrimary" />
                )}
              </View>
              <View style={[styles.line, !!next?.at && styles.done, !next && styles.none]} />
            </View>
            <View style={styles.words}>
              <Text
                variant={status === order.status ? 'label' : 'secondary'}
                colour={at ? 'strong' : 'secondary'}
              >
                {statusLabel(status)}
              </Text>
              {!!time && <Text variant="caption">{time}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colours.border },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.border,
    borderRadius: radius.full,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colours.onPrimary },
  done: { backgroundColor: colours.primary, borderColor: colours.primary },
  failed: { backgroundColor: colours.danger, borderColor: colours.danger },
  none: { backgroundColor: 'transparent' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: 6,
  },
});
