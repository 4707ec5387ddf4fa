import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.restaurants };

export { RestaurantsPage as default } from '@/components/people/RestaurantsPage';
