import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useStoreOptions } from '@/components/stores/use-store-options';
import { Icon } from '@/components/ui/icon';
import { SelectMenu } from '@/components/ui/select-menu';
import { Text } from '@/components/ui/text';
import { selectStore, useSelectedStore } from '@/stores/selected-store';

export function StoreMenu({ renderTrigger }: { renderTrigger: (openMenu: () => void) => ReactNode }) {
  const storeOptions = useStoreOptions(useSelectedStore()?.id, selectStore, 'scope');
  return <SelectMenu {...storeOptions} renderTrigger={renderTrigger} />;
}

export function StoreChooser({ storeName }: { storeName: string }) {
  const { t } = useTranslation();
  return (
    <StoreMenu
      renderTrigger={(openMenu) => (
        <Pressable
          role="button"
          aria-label={`${t('stock.chooseStore')}, ${storeName}`}
          hitSlop={{ top: 24, bottom: 8, right: 16 }}
          onPress={openMenu}
          className="max-w-full flex-row items-center gap-0.5 self-start active:opacity-60"
        >
          <Text variant="caption" numberOfLines={1} className="shrink">
            {storeName}
          </Text>
          <Icon name="chevronDown" size={16} color="muted" />
        </Pressable>
      )}
    />
  );
}
