import type { LatLng, Point } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { Button, Icon, IconButton, Screen, Text } from '@/components/ui';
import { usePin, type PinStart } from '@/hooks/usePin';
import { plainPoint, splitLabel } from '@/services/places';
import { PLACE_WORDS as WORDS } from '@/strings/places';
import { colours, radius, shadows, space } from '@/theme';
import { SaveButton } from './SavePlace';

const STREET_ZOOM = 17;
const HEAD = 36;
const STEM = 14;

interface PinStepProps {
  title: string;
  start: PinStart;
  /** The current location, when it is known. */
  here: LatLng | undefined;
  onConfirm: (point: Point) => void;
  onSave: (point: Point) => void;
  onBack: () => void;
}

/** The pin stays in the middle and the map moves under it. */
export function PinStep(props: PinStepProps): ReactElement {
  const { title, start, here, onConfirm, onSave, onBack } = props;
  const [centre, setCentre] = useState<LatLng>(start);
  const { spot, move } = usePin(start);
  const point = spot?.served ? plainPoint(spot) : undefined;
  const { name, area } = splitLabel(spot?.text ?? WORDS.pinLoading);
  const outside = spot?.served === false;

  const footer = (
    <>
      <View style={styles.label}>
        <View role="status" aria-live="polite" style={styles.words}>
          <Text variant="strong" colour={spot ? 'strong' : 'secondary'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" colour={outside ? 'danger' : 'secondary'} numberOfLines={2}>
            {outside ? WORDS.pinNotServed : area || ' '}
          </Text>
        </View>
        {point && <SaveButton place={{ point }} onSave={() => onSave(point)} />}
      </View>
      <Button
        label={WORDS.pinConfirm}
        disabled={!point}
        onPress={() => point && onConfirm(point)}
      />
    </>
  );

  return (
    <Screen title={title} onBack={onBack} scroll={false} footer={footer}>
      <AppMap
        label={WORDS.pinMap}
        centre={centre}
        zoom={STREET_ZOOM}
        markers={here && [{ id: 'me', kind: 'me', ...here }]}
        onCentreChange={move}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <View style={styles.pin}>
          <View style={styles.head}>
            <Icon name="place" size={20} colour="onPrimary" />
          </View>
          <View style={styles.stem} />
        </View>
        <Text variant="caption" colour="onPrimary" centred style={styles.help}>
          {WORDS.pinHelp}
        </Text>
      </View>
      {here && (
        <IconButton
          icon="my-location"
          label={WORDS.useCurrent}
          variant="floating"
          colour="primary"
          style={styles.locate}
          onPress={() => {
            setCentre({ lat: here.lat, lng: here.lng });
            move(here);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The margin lifts the stem's tip, not the pin's middle, onto the map's centre.
  pin: { alignItems: 'center', marginBottom: HEAD + STEM },
  head: {
    width: HEAD,
    height: HEAD,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colours.surface,
    borderRadius: radius.full,
    backgroundColor: colours.primary,
    ...shadows.floating,
  },
  stem: { width: 3, height: STEM, borderRadius: 2, backgroundColor: colours.primaryDark },
  help: {
    position: 'absolute',
    top: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.photo,
    overflow: 'hidden',
    backgroundColor: colours.strong,
  },
  locate: { position: 'absolute', right: space.lg, bottom: space.xxl },
  label: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  words: { flex: 1 },
});
