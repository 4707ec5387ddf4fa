import type { Metadata } from 'next';
import { TITLES } from '@/lib/strings/common';

export const metadata: Metadata = { title: TITLES.deletions };

export { DeletionsPage as default } from '@/components/people/DeletionsPage';
