'use client';

import { VEHICLE_TYPES, type VehicleType } from '@frp/core';
import { useSearchParams } from 'next/navigation';
import { Suspense, type ReactNode } from 'react';
import { NotFound } from '@/layout/NotFound';
import { PageHeader } from '@/layout/PageHeader';
import { useCities } from '@/lib/api/cities';
import { useFareTables } from '@/lib/api/fares';
import { useDrafts } from '@/lib/editing/drafts';
import { CITIES } from '@/lib/strings/cities';
import { TITLES, VEHICLES } from '@/lib/strings/common';
import { RatesEditor } from '../fares/RatesEditor';
import { SpeedsEditor } from '../fares/SpeedsEditor';
import { Awaiting, Loading } from '../ui/States';
import { Tabs } from '../ui/Tabs';
import { AreaEditor } from './AreaEditor';

const PARTS = [...VEHICLE_TYPES, 'speeds', 'area'] as const;
type Part = (typeof PARTS)[number];

const NAMES: Record<Part, string> = { ...VEHICLES, speeds: CITIES.speedsTab, area: CITIES.areaTab };

function CityParts(): ReactNode {
  const address = useSearchParams();
  const [cities, allTables] = [useCities(), useFareTables()];
  const { drafts } = useDrafts();

  if (!cities.data || !allTables.data) {
    return (
      <>
        <PageHeader parent="cities" title={TITLES.city} />
        <Awaiting queries={[cities, allTables]} />
      </>
    );
  }
  const city = cities.data.find(({ id }) => id === address.get('id'));
  if (!city) return <NotFound what={CITIES.unknown} />;

  const tables = allTables.data.filter((table) => table.city === city.id);
  const tableOf = (vehicle: VehicleType): (typeof tables)[number] | undefined =>
    tables.find(({ vehicleType }) => vehicleType === vehicle);
  const part = PARTS.find((name) => name === address.get('tab')) ?? PARTS[0];
  const keyOf = (name: Part): string => `${city.id}/${name}`;
  const shared = { draftKey: keyOf(part), city };

  return (
    <>
      <PageHeader parent="cities" title={city.name} />
      <Tabs
        label={CITIES.sections}
        tabs={PARTS.map((id) => ({ id, label: NAMES[id], unsaved: drafts.has(keyOf(id)) }))}
        current={part}
        onChange={(tab) =>
          history.replaceState(null, '', `?${new URLSearchParams({ id: city.id, tab })}`)
        }
      >
        {part === 'speeds' ? (
          <SpeedsEditor key={shared.draftKey} {...shared} tables={tables} />
        ) : part === 'area' ? (
          <AreaEditor key={shared.draftKey} {...shared} cities={cities.data} />
        ) : (
          <RatesEditor key={shared.draftKey} {...shared} vehicleType={part} table={tableOf(part)} />
        )}
      </Tabs>
    </>
  );
}

/** Next needs the boundary because the exported page cannot know its query. */
export function CityPage(): ReactNode {
  return (
    <Suspense fallback={<Loading />}>
      <CityParts />
    </Suspense>
  );
}
