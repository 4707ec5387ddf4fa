import type { Session } from '@frp/core';
import { Menu as MenuIcon, PanelLeft } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { buttonClass, IconButton } from '@/components/ui/Button';
import { COMMON } from '@/lib/strings/common';
import { Account } from './Account';
import { Brand } from './Brand';
import { Drawer } from './Drawer';
import { Menu } from './Menu';

export function Shell({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const [collapsed, setCollapsed] = useState(false);
  const [drawerOpen, setDrawerOpen] = useState(false);
  return (
    <div className="flex min-h-dvh">
      <a
        href="#content"
        className={buttonClass('primary', 'fixed top-2 left-2 z-50 not-focus:-translate-y-[200%]')}
      >
        {COMMON.skipToContent}
      </a>
      <aside
        className={`shrink-0 border-r bg-surface max-lg:hidden ${collapsed ? 'w-22.5' : 'w-72.5'}`}
      >
        <div className="sticky top-0 max-h-dvh overflow-y-auto px-5 pb-5">
          <div
            className={`mb-5 flex min-h-16 items-center ${collapsed ? 'justify-center' : 'px-1'}`}
          >
            <Brand markOnly={collapsed} />
          </div>
          <Menu iconsOnly={collapsed} />
        </div>
      </aside>
      {drawerOpen && <Drawer onClose={() => setDrawerOpen(false)} />}
      <div className="min-w-0 flex-1">
        <header className="sticky top-0 z-20 flex min-h-16 items-center gap-3 border-b bg-surface px-4 md:px-6">
          <IconButton
            icon={MenuIcon}
            label={COMMON.openMenu}
            className="lg:hidden"
            onClick={() => setDrawerOpen(true)}
          />
          <IconButton
            icon={PanelLeft}
            label={collapsed ? COMMON.expandMenu : COMMON.collapseMenu}
            className="max-lg:hidden"
            onClick={() => setCollapsed(!collapsed)}
          />
          <Account session={session} />
        </header>
        <main id="content" className="mx-auto grid max-w-7xl grid-cols-1 gap-5 p-4 md:p-6">
          {children}
        </main>
      </div>
    </div>
  );
}
