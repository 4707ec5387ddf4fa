import { LIMITS } from '@frp/core';
import { Search, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { COMMON } from '@/lib/strings/common';
import { TextField, type TextFieldProps } from './Field';
import type { EmptyProps } from './States';

export const NO_MATCHES: EmptyProps = {
  icon: SearchX,
  title: COMMON.noMatches,
  hint: COMMON.noMatchesHint,
};

export function SearchField(props: Partial<TextFieldProps>): ReactNode {
  return (
    <TextField
      type="search"
      label={COMMON.search}
      maxLength={LIMITS.searchChars}
      before={<Search className="size-4 shrink-0" />}
      className="flex-1 basis-56 sm:max-w-sm"
      {...props}
    />
  );
}
