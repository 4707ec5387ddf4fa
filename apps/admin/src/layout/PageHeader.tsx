import { ChevronLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { ROUTES } from '@/lib/routes';
import { COMMON, TITLES } from '@/lib/strings/common';

interface PageHeaderProps {
  title: string;
  lead?: string;
  parent?: 'cities';
  /** The page's main action. */
  children?: ReactNode;
}

export function PageHeader({ title, lead, parent, children }: PageHeaderProps): ReactNode {
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
      <div className="min-w-0 flex-1 basis-72">
        {parent && (
          <nav aria-label={COMMON.breadcrumb} className="-mt-3 -ml-1">
            <Link
              href={ROUTES[parent]}
              className="inline-flex min-h-11 items-center gap-0.5 font-medium text-brand hover:underline"
            >
              <ChevronLeft className="size-4" />
              {TITLES[parent]}
            </Link>
          </nav>
        )}
        <h1 className="text-2xl font-bold tracking-tight wrap-anywhere text-strong">{title}</h1>
        {lead && <p className="mt-1 max-w-3xl text-muted">{lead}</p>}
      </div>
      {children}
    </div>
  );
}
