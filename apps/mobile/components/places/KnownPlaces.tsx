import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import type { Known } from '@/hooks/useKnownPlaces';
import { plainPoint, splitLabel } from '@/services/places';
import type { NotedPlace } from '@/store/booking';
import { savedIcon } from './placeIcons';
import { SaveButton } from './SavePlace';

interface KnownPlacesProps {
  known: Known;
  onPick: (place: NotedPlace) => void;
  /** Adds a button to each recent place that saves it. */
  onSave?: (place: NotedPlace) => void;
}

export function KnownPlaces({ known, onPick, onSave }: KnownPlacesProps): ReactElement {
  return (
    <View>
      {known.saved.map((address) => (
        <ListRow
          key={address.id}
          icon={savedIcon(address.label)}
          title={address.label}
          subtitle={address.text}
          onPress={() => onPick({ point: plainPoint(address) })}
        />
      ))}
      {known.recent.map((place) => {
        const { name, area } = splitLabel(place.point.text);
        return (
          <ListRow
            key={`${place.point.lat},${place.point.lng}`}
            icon="history"
            title={name}
            subtitle={[place.note, area].filter(Boolean).join(' · ')}
            onPress={() => onPick(place)}
            trailing={onSave && <SaveButton place={place} onSave={onSave} />}
          />
        );
      })}
    </View>
  );
}
