import { straightLineM, type LatLng, type Place } from '@frp/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, ErrorState, ListRow, LoadingState, Notice } from '@/components/ui';
import { usePlaceSearch } from '@/hooks/places';
import { useSettled } from '@/hooks/useSettled';
import { pointOf } from '@/services/places';
import type { NotedPlace } from '@/store/booking';
import { formatDistance } from '@/strings/format';
import { PLACE_WORDS as WORDS } from '@/strings/places';
import { KIND_ICONS } from './placeIcons';
import { SaveButton } from './SavePlace';

const TYPING_PAUSE_MS = 150;

interface SearchResultsProps {
  typed: string;
  near: LatLng | undefined;
  onPick: (place: Place, note: string | undefined) => void;
  onSave: (place: NotedPlace) => void;
  onUseMap: () => void;
}

export function SearchResults(props: SearchResultsProps): ReactElement {
  const { typed, near, onPick, onSave, onUseMap } = props;
  const q = useSettled(typed, TYPING_PAUSE_MS, '');
  const { data, error, isFetching, refetch } = usePlaceSearch(q, near);

  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  if (!data || (data.items.length === 0 && (isFetching || q !== typed))) {
    return <LoadingState label={WORDS.searching} />;
  }
  const { items, note } = data;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={WORDS.noResults(typed)}
        message={WORDS.noResultsHelp}
        action={{ label: WORDS.onMap, onPress: onUseMap }}
      />
    );
  }
  return (
    <View>
      <Notice tone="success" icon="edit-note" message={note && WORDS.noteFound(note)} />
      {items.map((place) => (
        <ListRow
          key={`${place.name},${place.lat},${place.lng}`}
          icon={KIND_ICONS[place.kind]}
          title={place.name}
          subtitle={[near && formatDistance(straightLineM(near, place)), place.area]
            .filter(Boolean)
            .join(' · ')}
          chevron={place.needsPin}
          onPress={() => onPick(place, note)}
          trailing={
            !place.needsPin && (
              <SaveButton place={{ point: pointOf(place), note }} onSave={onSave} />
            )
          }
        />
      ))}
    </View>
  );
}
