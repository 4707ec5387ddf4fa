import { VEHICLE_TYPES, type City, type FareTable } from '@frp/core';
import type { ReactNode } from 'react';
import { cityChangesPath, useSaveCity } from '@/lib/api/cities';
import { cityDifferences } from '@/lib/cities/fields';
import { useEdit } from '@/lib/editing/use-edit';
import { SPEED_RULES, toSpeedFields, toSpeeds, type SpeedFields } from '@/lib/fares/fields';
import { samplesForSpeeds } from '@/lib/fares/samples';
import { VEHICLES } from '@/lib/strings/common';
import { FARES } from '@/lib/strings/fares';
import { EditField, FieldGroup } from '../editing/EditField';
import { EditForm } from '../editing/EditForm';
import { History } from '../editing/History';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PricePreview } from './PricePreview';

interface SpeedsEditorProps {
  draftKey: string;
  city: City;
  tables: FareTable[];
}

export function SpeedsEditor({ draftKey, city, tables }: SpeedsEditorProps): ReactNode {
  const edit = useEdit(draftKey, SPEED_RULES, toSpeedFields(city.speeds));
  const save = useSaveCity(city);
  const speeds = toSpeeds(edit.values);
  const comparisons = tables.map(({ vehicleType, ...rates }) => ({
    vehicleType,
    now: { rates, speeds: city.speeds[vehicleType] },
    next: { rates, speeds: speeds[vehicleType] },
    samples: samplesForSpeeds(vehicleType),
  }));

  const field = (name: keyof SpeedFields, label: string): ReactNode => (
    <EditField
      edit={edit}
      name={name}
      label={label}
      fullLabel={SPEED_RULES[name].label}
      inputMode="decimal"
      after={FARES.kmh}
    />
  );

  return (
    <>
      <EditForm
        edit={edit}
        save={save}
        payload={() => ({ speeds })}
        historyPath={cityChangesPath(city.id)}
      >
        <Card title={FARES.speedsTitle} lead={FARES.speedsLead}>
          {VEHICLE_TYPES.map((vehicle) => (
            <FieldGroup key={vehicle} legend={VEHICLES[vehicle]}>
              {field(`${vehicle}Usual`, FARES.usual)}
              {field(`${vehicle}Rush`, FARES.rush)}
            </FieldGroup>
          ))}
          <p className="text-xs text-muted">{FARES.rushHours}</p>
          {Object.values(speeds).some(({ usualKmh, rushKmh }) => rushKmh > usualKmh) && (
            <Notice tone="caution">{FARES.rushFaster}</Notice>
          )}
        </Card>
        <PricePreview comparisons={comparisons} partial={Object.keys(edit.errors).length > 0} />
      </EditForm>
      <History path={cityChangesPath(city.id)} describe={cityDifferences} />
    </>
  );
}
