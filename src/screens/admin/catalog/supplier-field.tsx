import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '@/api/paged-query';
import { useSuppliersQuery } from '@/api/suppliers';
import { LinkButton } from '@/components/ui/link-button';
import { SelectField } from '@/components/ui/select-field';
import { usePagedOptionSearch } from '@/hooks/use-paged-option-search';
import type { ItemFormControl } from '@/lib/item-form';

/** Chooses among the active suppliers of the item's currency. */
export function SupplierField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation();
  const { value: supplier, onChange } = useController({ control, name: 'supplier' }).field;
  const currency = useWatch({ control, name: 'currency' });
  const { q, getMenuProps } = usePagedOptionSearch();
  const suppliersQuery = useSuppliersQuery({ q, currency, active: true });
  const menuProps = getMenuProps(suppliersQuery);
  const suppliers = flattenPages(suppliersQuery.data).map(({ id, name }) => ({ id, name }));

  return (
    <SelectField
      label={t('item.supplier')}
      labelAccessory={supplier && <LinkButton label={t('common.clear')} onPress={() => onChange(null)} />}
      hint={supplier ? undefined : t('itemEditor.fields.noSupplierHint')}
      value={supplier?.id}
      valueLabel={supplier?.name}
      options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
      onChange={(supplierId) => onChange(suppliers.find(({ id }) => id === supplierId) ?? null)}
      {...menuProps}
      emptyMessage={menuProps.emptyMessage ?? t('itemEditor.fields.noSuppliers')}
    />
  );
}
