import type { User, UserStatus } from '@frp/core';
import { PEOPLE, STATUSES } from '@/lib/strings/people';
import { Badge } from '../ui/Badge';
import { Lines, type Column } from '../ui/Table';
import type { Tone } from '../ui/tones';
import { Phone } from './Phone';

const STATUS_TONES: Record<UserStatus, Tone> = {
  pending: 'caution',
  active: 'good',
  suspended: 'danger',
  deletion_requested: 'plain',
};

export const contactColumn = <T,>(userOf: (row: T) => User): Column<T> => ({
  head: PEOPLE.contact,
  cell: (row) => {
    const { mobile, email, erasedAt } = userOf(row);
    return erasedAt ? PEOPLE.erased : <Lines first={<Phone mobile={mobile} />} second={email} />;
  },
});

export const statusColumn = <T,>(userOf: (row: T) => User): Column<T> => ({
  head: PEOPLE.status,
  cell: (row) => (
    <Badge tone={STATUS_TONES[userOf(row).status]}>{STATUSES[userOf(row).status]}</Badge>
  ),
});
