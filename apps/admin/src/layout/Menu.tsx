import { ClipboardList, CreditCard, IdCard, KeyRound, MapPinned, Store, UserX } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { ROUTES } from '@/lib/routes';
import { COMMON, MENU_GROUPS, TITLES } from '@/lib/strings/common';

const GROUPS = [
  {
    name: MENU_GROUPS.service,
    pages: [
      ['cities', MapPinned],
      ['orders', ClipboardList],
      ['payments', CreditCard],
    ],
  },
  {
    name: MENU_GROUPS.partners,
    pages: [
      ['drivers', IdCard],
      ['restaurants', Store],
    ],
  },
  {
    name: MENU_GROUPS.accounts,
    pages: [
      ['resets', KeyRound],
      ['deletions', UserX],
    ],
  },
] as const;

interface MenuProps {
  iconsOnly?: boolean;
  onChoose?: () => void;
}

export function Menu({ iconsOnly = false, onChoose }: MenuProps): ReactNode {
  const path = usePathname();
  const current = path.startsWith('/cities/') ? ROUTES.cities : path;
  return (
    <nav aria-label={COMMON.menu} className="grid gap-5">
      {GROUPS.map(({ name, pages }) => (
        <div key={name}>
          <p
            className={
              iconsOnly ? 'sr-only' : 'mb-2 px-3 text-xs tracking-wide text-muted uppercase'
            }
          >
            {name}
          </p>
          <ul className="grid gap-1">
            {pages.map(([page, Icon]) => (
              <li key={page}>
                <Link
                  href={ROUTES[page]}
                  aria-current={ROUTES[page] === current ? 'page' : undefined}
                  title={iconsOnly ? TITLES[page] : undefined}
                  onClick={onChoose}
                  className={`flex min-h-11 items-center gap-3 rounded-lg px-3 font-medium hover:bg-fill aria-[current]:bg-brand-tint aria-[current]:text-brand-deep ${iconsOnly ? 'justify-center' : ''}`}
                >
                  <Icon className="size-5 shrink-0" />
                  <span className={iconsOnly ? 'sr-only' : undefined}>{TITLES[page]}</span>
                </Link>
              </li>
            ))}
          </ul>
        </div>
      ))}
    </nav>
  );
}
