import type { Outline } from '@frp/core';
import { useState, type ReactNode } from 'react';
import { OUTLINES } from '@/lib/strings/cities';
import { Tabs, type Tab } from '../ui/Tabs';
import { FromGeoJson } from './FromGeoJson';
import { FromTown } from './FromTown';

type Source = 'town' | 'file';

const SOURCES: Tab<Source>[] = [
  { id: 'town', label: OUTLINES.fromTown },
  { id: 'file', label: OUTLINES.fromFile },
];

interface OutlinePickerProps {
  /** Called with nothing while what is typed or chosen does not make an outline. */
  onChange: (outline?: Outline) => void;
  onTown?: (name: string) => void;
}

export function OutlinePicker({ onChange, onTown }: OutlinePickerProps): ReactNode {
  const [source, setSource] = useState<Source>('town');
  const [outlines, setOutlines] = useState<Partial<Record<Source, Outline>>>({});

  const from =
    (origin: Source) =>
    (outline?: Outline): void => {
      setOutlines((before) => ({ ...before, [origin]: outline }));
      onChange(outline);
    };

  const choose = (next: Source): void => {
    setSource(next);
    if (outlines[source] ?? outlines[next]) onChange(outlines[next]);
  };

  // Both stay mounted, so that a look at the other one loses nothing.
  return (
    <Tabs label={OUTLINES.source} tabs={SOURCES} current={source} onChange={choose}>
      <div hidden={source !== 'town'} className="grid grid-cols-1 gap-5">
        <FromTown onChange={from('town')} onTown={onTown} />
      </div>
      <div hidden={source !== 'file'} className="grid grid-cols-1 gap-4">
        <FromGeoJson onChange={from('file')} />
      </div>
    </Tabs>
  );
}
