/** Controls for choosing among an administrator's catalogs, of which there is one per currency. */
import { useTranslation } from 'react-i18next';

import { useBusinessUnitsQuery } from '@/api/business-units';
import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/option-row';
import { SelectField } from '@/components/ui/select-field';
import { SelectMenu } from '@/components/ui/select-menu';

interface CurrencyControlProps {
  value: string;
  onChange: (currency: string) => void;
}

function useCatalogOptions(): Option[] {
  const { t } = useTranslation();
  const { data: businessUnits = [] } = useBusinessUnitsQuery();
  const currencies = new Set(businessUnits.map(({ currency }) => currency));
  return [...currencies].map((currency) => ({
    value: currency,
    label: t('itemEditor.catalogName', { currency }),
  }));
}

/** It renders nothing when the scope has one catalog. */
export function CatalogCurrencyField(props: CurrencyControlProps) {
  const { t } = useTranslation();
  const options = useCatalogOptions();
  if (options.length < 2) return null;
  return <SelectField {...props} label={t('common.tabs.catalog')} options={options} />;
}

/** It renders nothing when the scope has one catalog. */
export function CatalogCurrencyChip(props: CurrencyControlProps) {
  const { t } = useTranslation();
  const options = useCatalogOptions();
  if (options.length < 2) return null;
  return (
    <SelectMenu
      {...props}
      options={options}
      renderTrigger={(openMenu) => (
        <Chip
          label={t('itemEditor.catalogName', { currency: props.value })}
          trailingIcon="chevronDown"
          onPress={openMenu}
        />
      )}
    />
  );
}
