import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { useOnline } from '@/hooks/online';
import { useAppDispatch, useAppSelector } from '@/store';
import { isStep, refusalDismissed } from '@/store/outbox';
import { DRIVER_WORDS as WORDS, stepLabel } from '@/strings/driver';
import { space } from '@/theme';

/** A step that is answered sooner than this was never worth calling queued. */
const SLOW_MS = 1_500;

/** What the server refused, and what has yet to reach it. */
export function OutboxNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { entries, refusals, job } = useAppSelector(({ outbox }) => outbox);
  const steps = entries.filter(isStep);
  const online = useOnline();
  const slow = useSettled(steps[0]?.id, SLOW_MS) === steps[0]?.id;
  const waiting = steps.length > 0 && (slow || !online);
  if (!waiting && refusals.length === 0) return null;
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={styles.box}
      contentContainerStyle={styles.list}
    >
      {refusals.map(({ id, step, reason }) => (
        <Notice
          key={id}
          title={WORDS.refused(stepLabel(step, job?.type))}
          message={reason}
          action={{ label: WORDS.dismiss, onPress: () => void dispatch(refusalDismissed(id)) }}
        />
      ))}
      {waiting && (
        <Notice
          tone="waiting"
          icon="cloud-upload"
          message={WORDS.queued(steps.map(({ step }) => stepLabel(step, job?.type)))}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // However many there are, the step button below them stays on screen.
  box: { flexGrow: 0, flexShrink: 0, maxHeight: 160 },
  list: { gap: space.sm },
});
