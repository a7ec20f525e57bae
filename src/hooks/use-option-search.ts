import { useState } from 'react';

import type { Option } from '@/components/ui/option-row';
import type { SelectMenuProps } from '@/components/ui/select-menu';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '@/constants/limits';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** SelectMenu props that search a fully loaded list of options, ignoring case and accents. */
export function useOptionSearch(
  options: readonly Option[],
): Pick<SelectMenuProps<string>, 'options' | 'search'> {
  const [text, setText] = useState('');
  const term = normalizeText(text.trim());
  return {
    options: term
      ? options.filter(({ label, description = '' }) =>
          normalizeText(`${label} ${description}`).includes(term),
        )
      : options,
    search: options.length > MAX_OPTIONS_WITHOUT_SEARCH ? { text, onChangeText: setText } : undefined,
  };
}
