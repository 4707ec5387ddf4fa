'use client';

import type { ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { useCities } from '@/lib/api/cities';
import { useFareTables } from '@/lib/api/fares';
import { CITIES } from '@/lib/strings/cities';
import { TITLES } from '@/lib/strings/common';
import { Awaiting } from '../ui/States';
import { NewCityForm } from './NewCityForm';

export function NewCityPage(): ReactNode {
  const [cities, tables] = [useCities(), useFareTables()];
  return (
    <>
      <PageHeader parent="cities" title={TITLES.newCity} lead={CITIES.newLead} />
      {cities.data && tables.data ? (
        <NewCityForm cities={cities.data} tables={tables.data} />
      ) : (
        <Awaiting queries={[cities, tables]} />
      )}
    </>
  );
}
