import type { LatLng, Point } from '@frp/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { Button, IconButton, Screen, Text } from '@/components/ui';
import { usePin, type PinStart } from '@/hooks/usePin';
import { plainPoint, splitLabel } from '@/services/places';
import { PLACE_WORDS as WORDS } from '@/strings/places';
import { colours, radius, space, textRoom } from '@/theme';
import { SaveButton } from './SavePlace';

const STREET_ZOOM = 17;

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
  const { position, spot, move } = usePin(start);
  const point = spot?.served ? plainPoint(spot) : undefined;
  const { name, area } = splitLabel(spot?.text ?? WORDS.pinLoading);
  const outside = spot?.served === false;

  const footer = (
    <>
      <View style={styles.label}>
        <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.lines}>
          <View role="status" aria-live="polite">
            <Text variant="strong" colour={spot ? 'strong' : 'secondary'}>
              {name}
            </Text>
            <Text variant="secondary" colour={outside ? 'danger' : 'secondary'}>
              {outside ? WORDS.pinNotServed : area}
            </Text>
          </View>
        </ScrollView>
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
        centre={position}
        zoom={STREET_ZOOM}
        markers={here && [{ id: 'me', kind: 'me', ...here }]}
        onCentreChange={move}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="caption" colour="onPrimary" style={styles.help}>
        {WORDS.pinHelp}
      </Text>
      {here && (
        <IconButton
          icon="my-location"
          label={WORDS.useCurrent}
          variant="floating"
          colour="primary"
          style={styles.locate}
          onPress={() => move(here)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    maxWidth: '72%',
    pointerEvents: 'none',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.photo,
    overflow: 'hidden',
    backgroundColor: colours.strong,
  },
  locate: { position: 'absolute', right: space.lg, bottom: space.xxl },
  label: { flexDirection: 'row', alignItems: 'center' },
  // Fixed: a label that resized the map would move the pin, and so ask for another label.
  words: { flex: 1, height: textRoom(64) },
  lines: { flexGrow: 1, justifyContent: 'center' },
});
