'use client';

import type { ReviewedRestaurant } from '@frp/core';
import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { RESTAURANTS } from '@/lib/api/people';
import { TITLES } from '@/lib/strings/common';
import { RESTAURANT_WORDS as WORDS } from '@/lib/strings/people';
import { Lines, type Column } from '../ui/Table';
import { PartnerList } from './PartnerList';

const COLUMNS: Column<ReviewedRestaurant>[] = [
  {
    head: WORDS.restaurant,
    cell: ({ name, addressText, photoUrl }) => (
      <Lines
        picture={
          photoUrl ? <img src={photoUrl} alt="" className="size-12 object-cover" /> : <Store />
        }
        first={name}
        second={addressText}
      />
    ),
  },
  { head: WORDS.owner, cell: ({ owner }) => owner.name },
];

export function RestaurantsPage(): ReactNode {
  return (
    <>
      <PageHeader title={TITLES.restaurants} lead={WORDS.lead} />
      <PartnerList<ReviewedRestaurant>
        label={TITLES.restaurants}
        path={RESTAURANTS}
        columns={COLUMNS}
        accountOf={({ owner }) => owner}
        searchHint={WORDS.searchHint}
        suspendLead={WORDS.suspendLead}
        empty={{ icon: Store, title: WORDS.none, hint: WORDS.noneHint }}
      />
    </>
  );
}
