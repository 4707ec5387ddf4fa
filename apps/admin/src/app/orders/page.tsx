import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.orders };

export { OrdersPage as default } from '@/components/orders/OrdersPage';
