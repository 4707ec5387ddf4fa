import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { Quoting } from '@/hooks/quotes';
import { PRICE_WORDS } from '@/strings/pricing';
import { space } from '@/theme';

const wordsFor = (until: number): string =>
  PRICE_WORDS.held(Math.max(0, Math.ceil((until - Date.now()) / 1000)));

function TimeLeft({ until }: { until: number }): string {
  const [words, setWords] = useState(() => wordsFor(until));
  useEffect(() => {
    const timer = setInterval(() => setWords(wordsFor(until)), 1000);
    return () => clearInterval(timer);
  }, [until]);
  return words;
}

/** How long the price stands, or that one is on its way. */
export function PriceHold({ quoting }: { quoting: Quoting }): ReactElement | null {
  const { heldUntil, loading } = quoting;
  if (!heldUntil && !loading) return null;
  return (
    <View style={styles.hold}>
      <Icon name={heldUntil ? 'lock-outline' : 'hourglass-empty'} size={16} colour="secondary" />
      <Text variant="secondary" style={styles.words}>
        {heldUntil ? <TimeLeft key={heldUntil} until={heldUntil} /> : PRICE_WORDS.pricing}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hold: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
