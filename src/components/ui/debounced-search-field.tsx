import { type ComponentProps, useState } from 'react';

import { useDebouncedUpdate } from '@/hooks/use-debounced-value';

import { SearchField } from './search-field';

interface DebouncedSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** The text that is being searched for. Changing it to '' clears the field. */
  q: string;
  /** Receives the trimmed text after a pause in typing. Its identity must be stable. */
  onSearch: (q: string) => void;
}

/** Holds the typed text itself, so that a keystroke renders this field and not its screen. */
export function DebouncedSearchField({ q, onSearch, ...fieldProps }: DebouncedSearchFieldProps) {
  const [text, setText] = useState(q);
  const [previousQ, setPreviousQ] = useState(q);
  useDebouncedUpdate(text.trim(), onSearch);

  if (q !== previousQ) {
    setPreviousQ(q);
    if (q === '') setText('');
  }
  return <SearchField {...fieldProps} value={text} onChangeText={setText} />;
}
