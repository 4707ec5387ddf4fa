import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

interface CardProps {
  title?: string;
  lead?: string;
  /** For tables, which bring their own padding. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, lead, flush, className, children }: CardProps): ReactNode {
  return (
    <section
      aria-label={title}
      className={twMerge('min-w-0 rounded-xl border bg-surface', className)}
    >
      {title && (
        <div className="border-b px-4 py-4 sm:px-5">
          <h2 className="text-base font-semibold text-strong">{title}</h2>
          {lead && <p className="mt-0.5 text-muted">{lead}</p>}
        </div>
      )}
      {flush ? children : <div className="grid grid-cols-1 gap-5 p-4 sm:p-5">{children}</div>}
    </section>
  );
}
