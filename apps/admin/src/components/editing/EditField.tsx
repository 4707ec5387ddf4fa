import type { ReactNode } from 'react';
import type { Name } from '@/lib/editing/draft';
import type { Edit } from '@/lib/editing/use-edit';
import { EDITING } from '@/lib/strings/editing';
import { TextField, type TextFieldProps } from '../ui/Field';

interface EditFieldProps<T> extends Partial<TextFieldProps> {
  edit: Edit<T>;
  name: Name<T>;
}

export function EditField<T>({ edit, name, ...look }: EditFieldProps<T>): ReactNode {
  const rule = edit.rules[name];
  const changed = edit.changed.includes(name);
  return (
    <TextField
      label={rule.label}
      name={name}
      value={edit.text(name)}
      onChange={(event) => edit.type(name, event.target.value)}
      onBlur={edit.leaveField}
      error={edit.shownError(name)}
      hint={changed ? EDITING.was(rule.shown(edit.saved[name])) : undefined}
      highlighted={changed}
      {...look}
    />
  );
}

export function FieldGroup({
  legend,
  children,
}: {
  legend: string;
  children: ReactNode;
}): ReactNode {
  return (
    <fieldset className="min-w-0">
      <legend className="mb-3 font-semibold text-strong">{legend}</legend>
      <div className="grid grid-cols-[repeat(auto-fill,minmax(max(7rem,45%),1fr))] gap-x-3 gap-y-4 sm:gap-x-4">
        {children}
      </div>
    </fieldset>
  );
}
