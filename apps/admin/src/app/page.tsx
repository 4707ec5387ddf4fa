import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.cities };

export { CitiesPage as default } from '@/components/cities/CitiesPage';
