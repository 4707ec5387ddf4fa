import { LIMITS, type Outline, type Place } from '@frp/core';
import { MapPin } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { usePlaces } from '@/lib/api/cities';
import { circleAround, typedRadiusKm } from '@/lib/cities/circle';
import { OUTLINES } from '@/lib/strings/cities';
import { useSettled } from '@/lib/use-settled';
import { TextField } from '../ui/Field';
import { FailureNotice } from '../ui/Notice';
import { Lines } from '../ui/Table';

const USUAL_RADIUS_KM = '8';
const RESULTS = 6;

interface FromTownProps {
  onChange: (outline?: Outline) => void;
  onTown?: (name: string) => void;
}

const townsFirst = (a: Place, b: Place): number =>
  Number(b.kind === 'town') - Number(a.kind === 'town');

export function FromTown({ onChange, onTown }: FromTownProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [town, setTown] = useState<Place>();
  const [radius, setRadius] = useState(USUAL_RADIUS_KM);
  const places = usePlaces(useSettled(town ? '' : typed.trim()));
  const results = town ? undefined : places.data?.toSorted(townsFirst).slice(0, RESULTS);
  const radiusKm = typedRadiusKm(radius);

  const update = (centre: Place | undefined, typedRadius: string): void => {
    const km = typedRadiusKm(typedRadius);
    setTown(centre);
    setRadius(typedRadius);
    onChange(centre && km.ok ? circleAround(centre, km.value) : undefined);
  };

  const pick = (place: Place): void => {
    setTyped(place.name);
    update(place, radius);
    onTown?.(place.name);
  };

  return (
    <>
      <div className="grid grid-cols-1 gap-2">
        <TextField
          label={OUTLINES.town}
          value={typed}
          maxLength={LIMITS.searchChars}
          before={<MapPin className="size-4 shrink-0" />}
          hint={town?.area ?? (results?.length === 0 ? OUTLINES.noTowns : OUTLINES.townHint)}
          onChange={(event) => {
            setTyped(event.target.value);
            if (town) update(undefined, radius);
          }}
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
        <FailureNotice error={places.error} />
        {results && results.length > 0 && (
          <ul aria-label={OUTLINES.townResults} className="divide-y rounded-lg border">
            {results.map((place) => (
              <li key={`${place.name} ${place.lat} ${place.lng}`}>
                <button
                  type="button"
                  onClick={() => pick(place)}
                  className="min-h-11 w-full px-3 py-2 text-left hover:bg-fill active:bg-rule"
                >
                  <Lines strong first={place.name} second={place.area} />
                </button>
              </li>
            ))}
          </ul>
        )}
      </div>
      <TextField
        label={OUTLINES.radius}
        value={radius}
        inputMode="decimal"
        after={OUTLINES.radiusUnit}
        hint={OUTLINES.radiusHint}
        error={radiusKm.ok ? undefined : radiusKm.error}
        onChange={(event) => update(town, event.target.value)}
      />
    </>
  );
}
