import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.payments };

export { PaymentsPage as default } from '@/components/orders/PaymentsPage';
