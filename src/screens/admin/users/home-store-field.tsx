import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreResponse } from '@/api/generated';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { LinkButton } from '@/components/ui/link-button';
import { SelectField } from '@/components/ui/select-field';

interface HomeStoreFieldProps {
  businessUnitId: string;
  /** The saved home store, which names `value` when the loaded options do not include it. */
  savedStore: StoreResponse | null | undefined;
  value: string | null;
  onChange: (storeId: string | null) => void;
}

export function HomeStoreField({ businessUnitId, savedStore, value, onChange }: HomeStoreFieldProps) {
  const { t } = useTranslation();
  const [selectedStore, setSelectedStore] = useState<StoreResponse>();

  function selectStore(store: StoreResponse): void {
    setSelectedStore(store);
    onChange(store.id);
  }

  const menuProps = useStoreOptions(value, selectStore, { businessUnitId });
  return (
    <SelectField
      {...menuProps}
      label={t('profile.homeStore')}
      labelAccessory={
        value !== null && <LinkButton label={t('common.clear')} onPress={() => onChange(null)} />
      }
      placeholder={t('admin.users.noHomeStore')}
      valueLabel={[selectedStore, savedStore].find((store) => store?.id === value)?.name}
    />
  );
}
