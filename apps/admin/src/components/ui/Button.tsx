import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

const LOOKS = {
  primary: 'bg-brand text-surface hover:bg-brand-deep active:bg-brand-deep',
  tonal: 'bg-brand-tint text-brand-deep hover:bg-brand/20 active:bg-brand/30',
  plain: 'border bg-surface text-body hover:bg-fill active:bg-rule',
  wary: 'border bg-surface text-danger hover:bg-danger-tint active:bg-danger-tint',
  danger: 'bg-danger text-surface hover:bg-danger-deep active:bg-danger-deep',
  bare: 'text-body hover:bg-fill active:bg-rule',
} as const;

type Look = keyof typeof LOOKS;

export const buttonClass = (look: Look, className?: string): string =>
  twMerge(
    'inline-flex min-h-11 min-w-11 shrink-0 items-center justify-center gap-2 rounded-lg px-4 py-2 text-sm font-semibold wrap-normal transition-colors disabled:opacity-50 max-w-full',
    LOOKS[look],
    className,
  );

interface ButtonProps extends ComponentProps<'button'> {
  look?: Look;
  busy?: boolean;
}

export function Button({
  look = 'plain',
  busy,
  className,
  children,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={buttonClass(look, className)}
      disabled={busy || disabled}
      {...rest}
    >
      {busy && <LoaderCircle className="size-4 animate-spin" />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...rest }: IconButtonProps): ReactNode {
  return (
    <Button aria-label={label} title={label} className={twMerge('px-0', className)} {...rest}>
      <Icon className="size-5" />
    </Button>
  );
}
