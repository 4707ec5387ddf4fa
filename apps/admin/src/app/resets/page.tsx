import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.resets };

export { ResetsPage as default } from '@/components/people/ResetsPage';
