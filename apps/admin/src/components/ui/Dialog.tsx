import { useId, type ReactNode } from 'react';

/** The browser's own modal traps focus and closes on Escape. Closing it hands focus back. */
export function showAsModal(dialog: HTMLDialogElement | null): () => void {
  const opener = document.activeElement;
  dialog?.showModal();
  return () => queueMicrotask(() => opener instanceof HTMLElement && opener.focus());
}

interface DialogProps {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, onSubmit, actions, children }: DialogProps): ReactNode {
  const titleId = useId();
  return (
    <dialog
      ref={showAsModal}
      aria-labelledby={titleId}
      onClose={onClose}
      className="m-auto w-[calc(100%-2rem)] max-w-md rounded-2xl bg-surface p-5 text-left text-body shadow-xl backdrop:bg-strong/50 sm:p-6"
    >
      <form
        noValidate
        className="grid grid-cols-1 gap-4"
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <h2 id={titleId} className="text-lg font-semibold wrap-anywhere text-strong">
          {title}
        </h2>
        {children}
        <div className="mt-1 flex flex-wrap justify-end gap-3 max-sm:*:grow">{actions}</div>
      </form>
    </dialog>
  );
}
