import { useId, type ComponentProps, type ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

interface Labelling {
  label: string;
  /** What a screen reader calls the control, where the label relies on a heading above it. */
  fullLabel?: string;
  hint?: ReactNode;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  highlighted?: boolean;
  className?: string;
}

type Wiring = Pick<
  ComponentProps<'input'>,
  'id' | 'className' | 'aria-label' | 'aria-invalid' | 'aria-describedby'
>;

function Frame(props: Labelling & { children: (wiring: Wiring) => ReactNode }): ReactNode {
  const { label, fullLabel, hint, error, before, after, highlighted, className, children } = props;
  const id = useId();
  const note = error ?? hint;
  return (
    <div className={twMerge('min-w-0', className)}>
      <label htmlFor={id} className="mb-1.5 block font-medium">
        {label}
      </label>
      <div
        className={twMerge(
          'flex items-center rounded-lg border border-outline bg-surface text-muted outline-brand focus-within:outline-2 focus-within:-outline-offset-1',
          before ? 'pl-3' : '',
          highlighted && 'border-brand bg-brand-tint/50',
          error && 'border-danger bg-surface outline-danger',
        )}
      >
        {before}
        {children({
          id,
          className: twMerge(
            'min-h-11 w-full min-w-0 rounded-lg bg-transparent px-3 py-2 text-base text-ellipsis text-strong outline-none placeholder:text-muted',
            before ? 'pl-2' : '',
          ),
          'aria-label': fullLabel,
          'aria-invalid': error !== undefined,
          'aria-describedby': note ? `${id}-note` : undefined,
        })}
        {typeof after === 'string' ? <span className="shrink-0 pr-3">{after}</span> : after}
      </div>
      {note && (
        <p
          id={`${id}-note`}
          role={error ? 'alert' : undefined}
          className={`mt-1.5 text-xs wrap-anywhere ${error ? 'font-medium text-danger' : 'text-muted'}`}
        >
          {note}
        </p>
      )}
    </div>
  );
}

function split<T extends Labelling>(props: T): [Labelling, Omit<T, keyof Labelling>] {
  const { label, fullLabel, hint, error, before, after, highlighted, className, ...control } =
    props;
  return [{ label, fullLabel, hint, error, before, after, highlighted, className }, control];
}

export type TextFieldProps = Labelling & ComponentProps<'input'>;

export function TextField(props: TextFieldProps): ReactNode {
  const [frame, control] = split(props);
  return (
    <Frame {...frame}>{(wiring) => <input autoComplete="off" {...control} {...wiring} />}</Frame>
  );
}

export function TextArea(props: Labelling & ComponentProps<'textarea'>): ReactNode {
  const [frame, control] = split(props);
  return <Frame {...frame}>{(wiring) => <textarea rows={3} {...control} {...wiring} />}</Frame>;
}

export function Select(props: Labelling & ComponentProps<'select'>): ReactNode {
  const [frame, control] = split(props);
  return (
    <Frame {...frame}>
      {(wiring) => <select {...control} {...wiring} className={`${wiring.className} mr-2`} />}
    </Frame>
  );
}
