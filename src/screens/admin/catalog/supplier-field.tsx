import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { flattenPages, loadNextPage } from '@/api/paged-query';
import { useSuppliersQuery } from '@/api/suppliers';
import { LinkButton } from '@/components/ui/link-button';
import { SelectField } from '@/components/ui/select-field';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ItemFormControl } from '@/lib/item-form';
import { getEmptyMenuMessage } from '@/lib/option-queries';

/** Chooses among the active suppliers of the item's currency. */
export function SupplierField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation();
  const { value: supplier, onChange } = useController({ control, name: 'supplier' }).field;
  const currency = useWatch({ control, name: 'currency' });
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText);
  const suppliersQuery = useSuppliersQuery({ q, currency, active: true });
  const suppliers = flattenPages(suppliersQuery.data).map(({ id, name }) => ({ id, name }));
  const isSearchable = suppliers.length > MAX_OPTIONS_WITHOUT_SEARCH || searchText !== '' || q !== '';

  return (
    <SelectField
      label={t('item.supplier')}
      labelAccessory={supplier && <LinkButton label={t('common.clear')} onPress={() => onChange(null)} />}
      hint={supplier ? undefined : t('itemEditor.fields.noSupplierHint')}
      value={supplier?.id}
      valueLabel={supplier?.name}
      options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
      onChange={(supplierId) => onChange(suppliers.find(({ id }) => id === supplierId) ?? null)}
      search={isSearchable ? { text: searchText, onChangeText: setSearchText } : undefined}
      onEndReached={() => loadNextPage(suppliersQuery)}
      emptyMessage={getEmptyMenuMessage(t, suppliersQuery) ?? t('itemEditor.fields.noSuppliers')}
    />
  );
}
