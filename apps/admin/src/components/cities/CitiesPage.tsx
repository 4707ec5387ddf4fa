'use client';

import { VEHICLE_TYPES, type City, type FareTable } from '@frp/core';
import { area } from '@turf/area';
import { Plus } from 'lucide-react';
import Link from 'next/link';
import { useState, type ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { useCities } from '@/lib/api/cities';
import { useFareTables } from '@/lib/api/fares';
import { idFromName } from '@/lib/cities/city-id';
import { formatDateTime } from '@/lib/format';
import { ROUTES } from '@/lib/routes';
import { CITIES } from '@/lib/strings/cities';
import { TITLES, VEHICLES } from '@/lib/strings/common';
import { FARES } from '@/lib/strings/fares';
import { Badge } from '../ui/Badge';
import { buttonClass } from '../ui/Button';
import { Card } from '../ui/Card';
import { NO_MATCHES, SearchField } from '../ui/SearchField';
import { Awaiting, Empty } from '../ui/States';
import { Lines, Table, type Column } from '../ui/Table';
import { Silhouette } from './Silhouette';

interface Row {
  city: City;
  tables: FareTable[];
}

const lastChange = ({ city, tables }: Row): string =>
  tables.reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), city.updatedAt);

const COLUMNS: Column<Row>[] = [
  {
    head: CITIES.city,
    cell: ({ city }) => (
      <Lines
        picture={<Silhouette outline={city.outline} />}
        first={city.name}
        second={CITIES.area(area(city.outline))}
      />
    ),
  },
  ...VEHICLE_TYPES.map((vehicle) => ({
    head: VEHICLES[vehicle],
    cell: ({ tables }: Row) => {
      const table = tables.find(({ vehicleType }) => vehicleType === vehicle);
      return table ? (
        <Lines first={FARES.formula(table)} second={FARES.minimum(table)} />
      ) : (
        <Badge tone="caution">{FARES.notOffered}</Badge>
      );
    },
  })),
  { head: CITIES.changed, cell: (row) => formatDateTime(lastChange(row)) },
];

const editLink = ({ city }: Row): ReactNode => (
  <Link
    href={ROUTES.city(city.id)}
    aria-label={CITIES.openExisting(city.name)}
    className={buttonClass('tonal')}
  >
    {CITIES.edit}
  </Link>
);

export function CitiesPage(): ReactNode {
  const [cities, tables] = [useCities(), useFareTables()];
  const [typed, setTyped] = useState('');
  const rows =
    tables.data &&
    cities.data
      ?.filter(({ name }) => idFromName(name).includes(idFromName(typed)))
      .map((city) => ({ city, tables: tables.data.filter((table) => table.city === city.id) }));

  return (
    <>
      <PageHeader title={TITLES.cities} lead={CITIES.lead}>
        <Link href={ROUTES.newCity} className={buttonClass('primary')}>
          <Plus className="size-4" />
          {TITLES.newCity}
        </Link>
      </PageHeader>
      <div role="search" className="flex">
        <SearchField
          placeholder={CITIES.searchHint}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
      </div>
      <Card flush>
        {!rows && <Awaiting queries={[cities, tables]} />}
        {rows?.length === 0 && <Empty {...NO_MATCHES} />}
        {rows && rows.length > 0 && (
          <Table
            label={TITLES.cities}
            columns={COLUMNS}
            rows={rows}
            keyOf={({ city }) => city.id}
            actions={editLink}
          />
        )}
      </Card>
    </>
  );
}
