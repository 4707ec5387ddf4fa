'use client';

import { Signpost } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { buttonClass } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/States';
import { ROUTES } from '@/lib/routes';
import { COMMON, TITLES } from '@/lib/strings/common';
import { PageHeader } from './PageHeader';

export function NotFound({ what = COMMON.notFoundHint }: { what?: string }): ReactNode {
  return (
    <>
      <PageHeader title={TITLES.notFound} />
      <Card flush>
        <Empty icon={Signpost} title={what}>
          <Link href={ROUTES.cities} className={buttonClass('tonal')}>
            {COMMON.backToCities}
          </Link>
        </Empty>
      </Card>
    </>
  );
}
