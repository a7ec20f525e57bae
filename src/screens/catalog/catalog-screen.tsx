import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { CartButton } from '@/components/cart/cart-button';
import { SuppliersButton } from '@/components/punchout/suppliers-button';
import { SearchScanButton } from '@/components/scanner/scan-button';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/stores/session-store';

import { CatalogFilterChips, type CatalogFilters } from './catalog-filter-chips';
import { CatalogResults } from './catalog-results';

export function CatalogScreen({ route }: StaticScreenProps<{ focusSearch?: boolean } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeStore } = useCurrentUser();
  const searchInputRef = useRef<TextInput>(null);
  const [q, setQ] = useState('');
  const [filters, setFilters] = useState<CatalogFilters>({});
  const store = filters.store ?? homeStore;
  const shouldFocusSearch = route.params?.focusSearch;

  useEffect(() => {
    if (!shouldFocusSearch) return;
    searchInputRef.current?.focus();
    navigation.dispatch(CommonActions.replaceParams({}));
  }, [navigation, shouldFocusSearch]);

  function clearSearch(): void {
    setQ('');
    setFilters({});
  }

  return (
    <Screen
      title={t('common.tabs.catalog')}
      subtitle={store && t('catalog.stockAt', { store: store.name })}
      actions={
        <>
          <SuppliersButton />
          <CartButton />
        </>
      }
      toolbar={
        <>
          <DebouncedSearchField
            ref={searchInputRef}
            placeholder={t('catalog.searchPlaceholder')}
            q={q}
            onSearch={setQ}
            trailing={<SearchScanButton />}
          />
          <CatalogFilterChips filters={filters} onChange={setFilters} />
        </>
      }
    >
      <CatalogResults q={q} filters={filters} stockStoreId={store?.id} onClear={clearSearch} />
    </Screen>
  );
}
