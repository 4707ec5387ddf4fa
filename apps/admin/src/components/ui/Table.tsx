import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';
import { COMMON } from '@/lib/strings/common';

export interface Column<T> {
  head: string;
  cell: (row: T) => ReactNode;
  className?: string;
}

export interface TableProps<T> {
  label: string;
  columns: Column<T>[];
  rows: T[];
  keyOf: (row: T) => string | number;
  actions?: (row: T) => ReactNode;
}

const HEAD = 'px-5 py-3 text-left text-xs font-medium text-muted';
const CELL = '@3xl:table-cell @3xl:px-5 @3xl:py-4';

/** Where there is no room for columns, each row becomes a block of labelled lines. */
export function Table<T>({ label, columns, rows, keyOf, actions }: TableProps<T>): ReactNode {
  return (
    <div className="@container">
      <table aria-label={label} className="block w-full @3xl:table">
        <thead className="hidden border-b @3xl:table-header-group">
          <tr>
            {columns.map(({ head, className }) => (
              <th key={head} scope="col" className={twMerge(HEAD, className)}>
                {head}
              </th>
            ))}
            {actions && (
              <th scope="col" className="w-px">
                <span className="sr-only">{COMMON.actions}</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="block divide-y wrap-anywhere @3xl:table-row-group">
          {rows.map((row) => (
            <tr key={keyOf(row)} className="grid grid-cols-1 gap-2.5 p-4 @3xl:table-row">
              {columns.map(({ head, cell, className }, index) => (
                <td key={head} className={twMerge('flex items-baseline gap-3', CELL, className)}>
                  {index > 0 && (
                    <span className="w-18 shrink-0 text-xs wrap-normal text-muted @3xl:hidden">
                      {head}
                    </span>
                  )}
                  <div className="min-w-0 flex-1">{cell(row)}</div>
                </td>
              ))}
              {actions && (
                <td className={`block ${CELL} @3xl:pl-0`}>
                  <div className="flex justify-end gap-2 whitespace-nowrap @max-3xl:flex-wrap @max-3xl:[&>:is(a,button)]:grow">
                    {actions(row)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface LinesProps {
  first: ReactNode;
  second?: ReactNode;
  /** A thumbnail, for the cell that names the row. */
  picture?: ReactNode;
  strong?: boolean;
}

export function Lines({ first, second, picture, strong = !!picture }: LinesProps): ReactNode {
  return (
    <div className="flex items-center gap-3">
      {picture && (
        <span
          aria-hidden
          className="grid size-12 shrink-0 place-items-center overflow-hidden rounded-lg bg-brand-tint text-brand"
        >
          {picture}
        </span>
      )}
      <div className="min-w-0">
        <div className={strong ? 'font-semibold text-strong' : undefined}>{first}</div>
        {second && <div className="mt-0.5 text-xs text-muted">{second}</div>}
      </div>
    </div>
  );
}
