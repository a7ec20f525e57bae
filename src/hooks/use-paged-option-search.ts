import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { flattenPages, loadNextPage, type PagedQuery } from '@/api/paged-query';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '@/constants/limits';
import { getEmptyMenuMessage } from '@/lib/option-queries';

import { useDebouncedValue } from './use-debounced-value';

interface PagedMenuProps {
  search: { text: string; onChangeText: (text: string) => void } | undefined;
  onEndReached: () => void;
  emptyMessage: string | undefined;
}

interface PagedOptionSearch {
  /** The text to send to the server. */
  q: string;
  /** Returns the SelectMenu props for `query`, which searches for `q`. */
  getMenuProps: (query: PagedQuery<unknown>) => PagedMenuProps;
}

/** The search of a SelectMenu whose options the server filters and pages. */
export function usePagedOptionSearch(): PagedOptionSearch {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());

  function getMenuProps(query: PagedQuery<unknown>): PagedMenuProps {
    const isSearching = text !== '' || q !== '';
    const isLongList = flattenPages(query.data).length > MAX_OPTIONS_WITHOUT_SEARCH;
    return {
      search: isSearching || isLongList ? { text, onChangeText: setText } : undefined,
      onEndReached: () => loadNextPage(query),
      emptyMessage: getEmptyMenuMessage(t, query),
    };
  }

  return { q, getMenuProps };
}
