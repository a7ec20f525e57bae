import { useState } from 'react';

import { MAX_OPTIONS_WITHOUT_SEARCH } from '@/constants/limits';

interface OptionSearch<Option> {
  options: readonly Option[];
  search: { text: string; onChangeText: (text: string) => void } | undefined;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** SelectMenu props that search a fully loaded list of options, ignoring case and accents. */
export function useOptionSearch<Option extends { label: string; description?: string }>(
  options: readonly Option[],
): OptionSearch<Option> {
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
