import type { LatLng, Point } from '@frp/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses';
import { isSameSpot, plainPoint, splitLabel } from '@/services/places';
import { useAppSelector } from '@/store';
import type { NotedPlace } from '@/store/booking';
import { savedIcon } from './placeIcons';
import { SaveButton } from './SavePlace';

interface KnownPlacesProps {
  onPick: (place: NotedPlace) => void;
  /** Adds a button to each recent place that saves it. */
  onSave?: (place: NotedPlace) => void;
  /** The trip's other end, which is no use as this one. */
  except?: LatLng;
  /** The most of each kind to show. */
  limit?: number;
}

/** Saved places, then the recent ones that are not among them. */
export function KnownPlaces({ onPick, onSave, except, limit }: KnownPlacesProps): ReactElement {
  const addresses = useAddresses().data ?? [];
  const recentPlaces = useAppSelector((state) => state.booking.recentPlaces);
  const usable = (point: Point): boolean => !except || !isSameSpot(point, except);
  const saved = addresses.filter(usable).slice(0, limit);
  const recent = recentPlaces
    .filter(({ point }) => usable(point) && !saved.some((other) => isSameSpot(other, point)))
    .slice(0, limit);
  return (
    <View>
      {saved.map((address) => (
        <ListRow
          key={address.id}
          icon={savedIcon(address.label)}
          title={address.label}
          subtitle={address.text}
          onPress={() => onPick({ point: plainPoint(address) })}
        />
      ))}
      {recent.map((place) => {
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
