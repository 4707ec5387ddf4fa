import type { City } from '@frp/core';
import { useMemo, useState, type ReactNode } from 'react';
import { cityChangesPath, useSaveCity } from '@/lib/api/cities';
import { AREA_RULES, cityDifferences, parseOutline } from '@/lib/cities/fields';
import { useEdit } from '@/lib/editing/use-edit';
import { CITIES } from '@/lib/strings/cities';
import { EditField } from '../editing/EditField';
import { EditForm } from '../editing/EditForm';
import { History } from '../editing/History';
import { Card } from '../ui/Card';
import { OutlineCard } from './OutlineCard';
import { OutlinePicker } from './OutlinePicker';
import { TIME_ZONES, TimeZones } from './TimeZones';

interface AreaEditorProps {
  draftKey: string;
  city: City;
  cities: City[];
}

export function AreaEditor({ draftKey, city, cities }: AreaEditorProps): ReactNode {
  const savedJson = useMemo(() => JSON.stringify(city.outline), [city.outline]);
  const edit = useEdit(draftKey, AREA_RULES, {
    name: city.name,
    timeZone: city.timeZone,
    outline: savedJson,
  });
  const save = useSaveCity(city);
  const [round, setRound] = useState(0);
  const outline = useMemo(() => parseOutline(edit.values.outline), [edit.values.outline]);
  const others = useMemo(() => cities.filter(({ id }) => id !== city.id), [cities, city.id]);

  return (
    <>
      <EditForm
        edit={edit}
        save={save}
        payload={(values) => ({ ...values, outline })}
        historyPath={cityChangesPath(city.id)}
        onDone={() => setRound(round + 1)}
      >
        <div className="grid grid-cols-1 gap-5">
          <Card title={CITIES.detailsTitle}>
            <EditField edit={edit} name="name" />
            <EditField edit={edit} name="timeZone" list={TIME_ZONES} />
            <TimeZones />
          </Card>
          <Card title={CITIES.replaceOutline}>
            <OutlinePicker
              key={round}
              onChange={(picked) =>
                edit.type('outline', picked ? JSON.stringify(picked) : savedJson)
              }
            />
          </Card>
        </div>
        <OutlineCard
          outline={outline}
          replaced={edit.changed.includes('outline') ? city.outline : undefined}
          others={others}
        />
      </EditForm>
      <History path={cityChangesPath(city.id)} describe={cityDifferences} />
    </>
  );
}
