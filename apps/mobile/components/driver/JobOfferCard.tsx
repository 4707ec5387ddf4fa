import { formatMoney, LIMITS } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stops } from '@/components/orders/Stops';
import { Button, Notice, Overlay, Sheet, Text } from '@/components/ui';
import type { Offering } from '@/hooks/offer';
import { useLive } from '@/hooks/socket';
import { DRIVER_WORDS as WORDS } from '@/strings/driver';
import { ORDER_TYPE_LABELS } from '@/strings/orders';
import { colours, radius, space } from '@/theme';

export function JobOfferCard(offering: Offering): ReactElement {
  const { offer, secondsLeft, accepting, accept, decline } = offering;
  const live = useLive();
  const title = WORDS.offerTitle(ORDER_TYPE_LABELS[offer.type]);
  const share = Math.min(1, secondsLeft / LIMITS.offerValidS);
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={WORDS.decline}
        variant="tonal"
        disabled={accepting}
        onPress={decline}
        style={styles.decline}
      />
      <Button
        label={WORDS.accept}
        busy={accepting}
        disabled={!live}
        onPress={accept}
        style={styles.accept}
      />
    </View>
  );
  return (
    // A stray tap outside the card must not cost the driver a job.
    <Overlay visible label={title} onClose={() => undefined}>
      <Sheet footer={buttons} style={styles.sheet}>
        <View style={styles.top}>
          <Text heading={2} variant="section" style={styles.title}>
            {title}
          </Text>
          <Text role="timer" aria-label={WORDS.secondsLeftSpoken(secondsLeft)} variant="section">
            {WORDS.secondsLeft(secondsLeft)}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.left, { width: `${share * 100}%` }]} />
        </View>
        <View>
          <Text variant="hero" colour="primary">
            {formatMoney(offer.fareCentavos)}
          </Text>
          <Text variant="strong">{WORDS.offerDistance(offer.pickupDistanceM)}</Text>
        </View>
        <Stops pickup={offer.pickup} dropoff={offer.dropoff} />
        {!live && <Notice tone="waiting" message={WORDS.offerNotLive} />}
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '88%' },
  top: { flexDirection: 'row', gap: space.md },
  title: { flex: 1 },
  track: { height: 6, borderRadius: radius.full, backgroundColor: colours.rule },
  left: { height: '100%', borderRadius: radius.full, backgroundColor: colours.primary },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 3 },
});
