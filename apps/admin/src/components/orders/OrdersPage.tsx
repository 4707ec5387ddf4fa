'use client';

import { formatMoney, type Order } from '@frp/core';
import { ClipboardList, Flag } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { ORDERS } from '@/lib/api/orders';
import { formatDateTime } from '@/lib/format';
import { COMMON, TITLES } from '@/lib/strings/common';
import { ORDER_STATUS_NAMES, ORDER_WORDS as WORDS, PAYMENT_NAMES } from '@/lib/strings/orders';
import { Phone } from '../people/Phone';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { SearchableList } from '../ui/SearchableList';
import { Lines, type Column } from '../ui/Table';
import { CancelDialog } from './CancelDialog';

const parties = (order: Order): ReactNode => (
  <div className="grid gap-2">
    {(['customer', 'driver', 'restaurant'] as const).map((party) => {
      const contact = order[party];
      return (
        contact && (
          <Lines
            key={party}
            first={contact.name}
            second={
              <>
                {WORDS[party]} <Phone mobile={contact.mobile ?? ''} />
              </>
            }
          />
        )
      );
    })}
  </div>
);

const status = ({ status: now, flag }: Order): ReactNode => (
  <>
    <Badge tone={now === 'searching' || now === 'placed' ? 'caution' : 'info'}>
      {ORDER_STATUS_NAMES[now]}
    </Badge>
    {flag && (
      <p className="mt-2 flex max-w-48 gap-1.5 text-xs font-medium text-danger">
        <Flag role="img" aria-label={WORDS.flagged} className="size-4 shrink-0 fill-current" />
        {flag}
      </p>
    )}
  </>
);

const COLUMNS: Column<Order>[] = [
  {
    head: WORDS.order,
    className: 'whitespace-nowrap',
    cell: ({ id, type, createdAt }) => (
      <Lines strong first={WORDS.titled(type, id)} second={formatDateTime(createdAt)} />
    ),
  },
  {
    head: WORDS.route,
    cell: ({ pickup, dropoff }) => <Lines first={pickup.text} second={WORDS.to(dropoff.text)} />,
  },
  { head: WORDS.people, cell: parties },
  { head: WORDS.status, cell: status },
  {
    head: WORDS.total,
    className: 'whitespace-nowrap',
    cell: ({ totalCentavos, paymentMethod }) => (
      <Lines first={formatMoney(totalCentavos)} second={PAYMENT_NAMES[paymentMethod]} />
    ),
  },
];

export function OrdersPage(): ReactNode {
  const [cancelling, setCancelling] = useState<Order>();
  return (
    <>
      <PageHeader title={TITLES.orders} lead={WORDS.lead} />
      <SearchableList
        label={TITLES.orders}
        path={ORDERS}
        columns={COLUMNS}
        keyOf={({ id }) => id}
        actions={(order) => (
          <Button
            look="wary"
            aria-label={COMMON.actionOn(WORDS.cancel, WORDS.titled(order.type, order.id))}
            onClick={() => setCancelling(order)}
          >
            {WORDS.cancel}
          </Button>
        )}
        searchHint={WORDS.searchHint}
        empty={{ icon: ClipboardList, title: WORDS.none, hint: WORDS.noneHint }}
      />
      {cancelling && <CancelDialog order={cancelling} onClose={() => setCancelling(undefined)} />}
    </>
  );
}
