import { COUNTRY, LIMITS, type LatLng, type Place, type PlaceKind, type Point } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, ListRow, Overlay, Screen, TextField } from '@/components/ui';
import { useCurrentPlace } from '@/hooks/useCurrentPlace';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import type { PinStart } from '@/hooks/usePin';
import { pointOf } from '@/services/places';
import { useAppDispatch } from '@/store';
import { placeUsed, type NotedPlace } from '@/store/booking';
import { PLACE_WORDS as WORDS } from '@/strings/places';
import { space } from '@/theme';
import { KnownPlaces } from './KnownPlaces';
import { PinStep } from './PinStep';
import { SavePlace } from './SavePlace';
import { SearchResults } from './SearchResults';

/** These name a whole area, so a pin inside one takes its own label. */
const AREAS: readonly PlaceKind[] = ['town', 'district', 'street'];

interface PlacePickerProps {
  visible: boolean;
  title: string;
  /** Where the search ranks from and the map opens. The current location otherwise. */
  near?: LatLng;
  /** Opens on the map at this spot, to correct it. */
  pinAt?: LatLng;
  /** The caller hides the picker. */
  onPick: (point: Point, note?: string) => void | Promise<void>;
  onClose: () => void;
}

/** The one way to choose a place: search, saved, recent, the current location or a pin. */
export function PlacePicker({ visible, ...props }: PlacePickerProps): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker(props: Omit<PlacePickerProps, 'visible'>): ReactElement {
  const { title, pinAt, onPick, onClose } = props;
  const dispatch = useAppDispatch();
  const here = useCurrentPlace();
  const known = useKnownPlaces();
  const near = props.near ?? here.place;
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState<{ start: PinStart; note?: string } | undefined>(
    pinAt && { start: { lat: pinAt.lat, lng: pinAt.lng } },
  );
  const [saving, setSaving] = useState<NotedPlace>();

  async function pick(place: NotedPlace): Promise<void> {
    await onPick(place.point, place.note);
    dispatch(placeUsed(place));
  }
  function pickResult(place: Place, note: string | undefined): void {
    const point = pointOf(place);
    if (!place.needsPin) return void pick({ point, note });
    setPin({
      start: { ...point, text: AREAS.includes(place.kind) ? undefined : point.text },
      note,
    });
  }
  function openMap(): void {
    const { lat, lng } = near ?? COUNTRY.centre;
    setPin({ start: { lat, lng } });
  }
  function back(): void {
    if (saving) setSaving(undefined);
    else if (pin) setPin(undefined);
    else onClose();
  }

  const header = (
    <>
      <Header title={title} onBack={back} />
      <TextField
        label={WORDS.search}
        hideLabel
        icon="search"
        placeholder={WORDS.searchHint}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.searchChars}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.search}
        trailing={
          typed !== '' && (
            <IconButton icon="close" label={WORDS.clear} onPress={() => setTyped('')} />
          )
        }
      />
    </>
  );

  const shortcuts = (
    <View>
      <ListRow
        icon={here.place || here.status === 'locating' ? 'my-location' : 'location-disabled'}
        title={WORDS.useCurrent}
        subtitle={here.status === 'ready' ? here.place?.text : WORDS.location[here.status]}
        onPress={() => (here.place ? onPick(here.place) : here.refresh())}
      />
      <ListRow icon="map" title={WORDS.onMap} chevron onPress={openMap} />
      <KnownPlaces known={known} onPick={pick} onSave={setSaving} />
    </View>
  );

  function step(): ReactElement {
    if (saving) return <SavePlace place={saving} onClose={back} />;
    if (pin) {
      return (
        <PinStep
          title={title}
          start={pin.start}
          here={here.place}
          onConfirm={(point) => pick({ point, note: pin.note })}
          onSave={(point) => {
            setPin({ ...pin, start: point });
            setSaving({ point, note: pin.note });
          }}
          onBack={back}
        />
      );
    }
    return (
      <Screen header={header} contentStyle={styles.list}>
        {typed.trim() === '' ? (
          shortcuts
        ) : (
          <SearchResults
            typed={typed.trim()}
            near={near}
            onPick={pickResult}
            onSave={setSaving}
            onUseMap={openMap}
          />
        )}
      </Screen>
    );
  }

  return (
    <Overlay visible label={title} onClose={back}>
      {step()}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginVertical: space.md },
  list: { paddingTop: 0 },
});
