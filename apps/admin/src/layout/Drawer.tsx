import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { showAsModal } from '@/components/ui/Dialog';
import { COMMON } from '@/lib/strings/common';
import { Brand } from './Brand';
import { Menu } from './Menu';

export function Drawer({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <dialog
      ref={showAsModal}
      aria-label={COMMON.menu}
      onClose={onClose}
      onClick={(event) => event.target === event.currentTarget && onClose()}
      className="h-dvh max-h-none w-72.5 bg-surface text-body backdrop:bg-strong/50"
    >
      <div className="min-h-full px-4 pb-4">
        <div className="mb-3 flex min-h-16 items-center justify-between">
          <Brand />
          <IconButton look="bare" icon={X} label={COMMON.close} onClick={onClose} />
        </div>
        <Menu onChoose={onClose} />
      </div>
    </dialog>
  );
}
