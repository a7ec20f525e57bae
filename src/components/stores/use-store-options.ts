import { useTranslation } from 'react-i18next';

import type { StoreResponse } from '@/api/generated';
import { flattenPages } from '@/api/paged-query';
import { useStoresQuery } from '@/api/stores';
import type { SelectMenuProps } from '@/components/ui/select-menu';
import { usePagedOptionSearch } from '@/hooks/use-paged-option-search';
import { joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

/** SelectMenu props for choosing a store of the user's business unit, their scope, or a given business unit. */
export function useStoreOptions(
  selectedStoreId: string | null | undefined,
  onSelect: (store: StoreResponse) => void,
  extent: 'businessUnit' | 'scope' | { businessUnitId: string } = 'businessUnit',
): SelectMenuProps<string> {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { q, getMenuProps } = usePagedOptionSearch();
  const { businessUnitId } = typeof extent === 'object' ? extent : user;
  const query = useStoresQuery({ q, businessUnitId: extent === 'scope' ? undefined : businessUnitId });
  const stores = flattenPages(query.data);

  return {
    value: selectedStoreId,
    options: stores.map(({ id, name, site, kind }) => ({
      value: id,
      label: name,
      description: joinParts(site.name, t(`common.storeKinds.${kind}`)),
    })),
    onChange: (storeId) => {
      const store = stores.find(({ id }) => id === storeId);
      if (store) onSelect(store);
    },
    ...getMenuProps(query),
  };
}
