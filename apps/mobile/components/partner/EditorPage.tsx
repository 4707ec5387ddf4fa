import { useState, type ReactElement, type ReactNode } from 'react';
import { DiscardDialog, Overlay, Screen } from '@/components/ui';

interface EditorPageProps {
  title: string;
  /** Whether closing would lose something typed. */
  edited: boolean;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form over the whole screen that asks before it drops what was typed. */
export function EditorPage({ edited, onClose, children, ...page }: EditorPageProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const leave = (): void => (edited ? setAsking(true) : onClose());
  return (
    <Overlay visible label={page.title} onClose={leave}>
      <Screen {...page} onBack={leave}>
        {children}
      </Screen>
      <DiscardDialog visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </Overlay>
  );
}
