import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.newCity };

export { NewCityPage as default } from '@/components/cities/NewCityPage';
