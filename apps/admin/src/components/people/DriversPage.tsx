'use client';

import type { User } from '@frp/core';
import { CarFront, IdCard, Motorbike } from 'lucide-react';
import type { ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { DRIVERS } from '@/lib/api/people';
import { formatDateTime } from '@/lib/format';
import { TITLES, VEHICLES } from '@/lib/strings/common';
import { DRIVER_WORDS as WORDS, PEOPLE } from '@/lib/strings/people';
import { Lines, type Column } from '../ui/Table';
import { PartnerList } from './PartnerList';

const COLUMNS: Column<User>[] = [
  {
    head: WORDS.driver,
    cell: ({ name, vehicleType, createdAt }) => (
      <Lines
        picture={vehicleType === 'car' ? <CarFront /> : <Motorbike />}
        first={name}
        second={PEOPLE.joinedOn(formatDateTime(createdAt))}
      />
    ),
  },
  {
    head: WORDS.vehicle,
    className: 'whitespace-nowrap',
    cell: ({ plate, vehicleType }) => (
      <Lines first={plate} second={vehicleType && VEHICLES[vehicleType]} />
    ),
  },
];

export function DriversPage(): ReactNode {
  return (
    <>
      <PageHeader title={TITLES.drivers} lead={WORDS.lead} />
      <PartnerList<User>
        label={TITLES.drivers}
        path={DRIVERS}
        columns={COLUMNS}
        accountOf={(driver) => driver}
        searchHint={WORDS.searchHint}
        suspendLead={WORDS.suspendLead}
        empty={{ icon: IdCard, title: WORDS.none, hint: WORDS.noneHint }}
      />
    </>
  );
}
