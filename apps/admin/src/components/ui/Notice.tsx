import { CircleAlert, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { sentenceFor } from '@/lib/api/failure';
import { TONES } from './tones';

const ICONS = { danger: CircleAlert, caution: TriangleAlert, plain: Info } as const;

interface NoticeProps {
  tone: keyof typeof ICONS;
  title?: string;
  children: ReactNode;
}

export function Notice({ tone, title, children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex gap-3 rounded-xl px-4 py-3 ${TONES[tone]}`}
    >
      <Icon className="mt-px size-4.5 shrink-0" />
      <div className="min-w-0 flex-1 wrap-anywhere">
        {title && <p className="font-semibold">{title}</p>}
        {children}
      </div>
    </div>
  );
}

export function FailureNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{sentenceFor(error)}</Notice>;
}
