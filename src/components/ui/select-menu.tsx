import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsVoiceOverOn } from '@/hooks/use-is-voice-over-on';

import { DropdownList, type OptionListProps } from './dropdown-list';
import { OptionSheet } from './option-sheet';
import { SearchField } from './search-field';
import { Text } from './text';

export type SelectMenuProps<Value extends string> = OptionListProps<Value>;

/** A choice among options, opened by the control that `renderTrigger` returns. */
export function SelectMenu<Value extends string>({
  renderTrigger,
  ...listProps
}: SelectMenuProps<Value> & { renderTrigger: (openMenu: () => void) => ReactNode }) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const isVoiceOverOn = useIsVoiceOverOn();
  const { options, value, onChange, search, emptyMessage } = listProps;

  function closeMenu(): void {
    menu.close();
    search?.onChangeText('');
  }

  // The dropdown's modal is one accessibility element on iOS, so VoiceOver cannot reach its options.
  if (isVoiceOverOn)
    return (
      <>
        {renderTrigger(menu.open)}
        <OptionSheet
          isOpen={menu.isOpen}
          onClose={closeMenu}
          title={t('common.options')}
          options={options}
          value={value ?? null}
          onChange={onChange}
        >
          {search && (
            <SearchField
              placeholder={t('common.search')}
              value={search.text}
              onChangeText={search.onChangeText}
            />
          )}
          {options.length === 0 && <Text tone="muted">{emptyMessage ?? t('common.noResults')}</Text>}
        </OptionSheet>
      </>
    );

  return (
    <DropdownList {...listProps} isOpen={menu.isOpen} onClose={closeMenu}>
      {renderTrigger(menu.open)}
    </DropdownList>
  );
}
