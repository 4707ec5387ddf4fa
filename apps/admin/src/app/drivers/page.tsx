import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.drivers };

export { DriversPage as default } from '@/components/people/DriversPage';
