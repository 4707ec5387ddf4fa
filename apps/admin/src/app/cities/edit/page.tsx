import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.city };

export { CityPage as default } from '@/components/cities/CityPage';
