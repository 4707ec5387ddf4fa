import type { FoundOutline, Outline, Reading } from '@frp/core';
import { FileUp } from 'lucide-react';
import { useId, useState, type ChangeEvent, type ReactNode } from 'react';
import { readOutlineFile, readOutlineText } from '@/lib/cities/outline-file';
import { OUTLINES } from '@/lib/strings/cities';
import { TextArea } from '../ui/Field';
import { Notice } from '../ui/Notice';

export function FromGeoJson({ onChange }: { onChange: (outline?: Outline) => void }): ReactNode {
  const id = useId();
  const [fileName, setFileName] = useState<string>();
  const [pasted, setPasted] = useState('');
  const [reading, setReading] = useState<Reading<FoundOutline>>();

  const show = (found: Reading<FoundOutline> | undefined, name?: string, text = ''): void => {
    setFileName(name);
    setPasted(text);
    setReading(found);
    onChange(found?.ok ? found.value.outline : undefined);
  };

  const open = async ({ target }: ChangeEvent<HTMLInputElement>): Promise<void> => {
    const file = target.files?.[0];
    // Emptied, so that choosing the same file again after correcting it reads it again.
    target.value = '';
    if (file) show(await readOutlineFile(file), file.name);
  };

  const paste = ({ target: { value } }: ChangeEvent<HTMLTextAreaElement>): void =>
    show(value.trim() === '' ? undefined : readOutlineText(value), undefined, value);

  return (
    <>
      <div className="relative rounded-xl border border-dashed border-outline px-4 py-6 text-center outline-brand focus-within:outline-2 hover:bg-brand-tint/50">
        <FileUp className="mx-auto mb-2 size-6 text-brand" />
        <label htmlFor={id} className="font-semibold text-brand-deep">
          {OUTLINES.chooseFile}
        </label>
        <p className="mt-1 text-xs wrap-anywhere text-muted">{fileName ?? OUTLINES.fileHint}</p>
        <input
          id={id}
          type="file"
          onChange={open}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
        />
      </div>
      {reading && !reading.ok && <Notice tone="danger">{reading.error}</Notice>}
      {reading?.ok && reading.value.leftOut > 0 && (
        <Notice tone="plain">{OUTLINES.leftOut(reading.value.leftOut)}</Notice>
      )}
      <TextArea label={OUTLINES.paste} value={pasted} spellCheck={false} onChange={paste} />
    </>
  );
}
