import { useTranslation } from 'react-i18next';

import { useBusinessUnitsQuery } from '@/api/business-units';
import type { BusinessUnitNode } from '@/api/generated';
import type { SelectMenuProps } from '@/components/ui/select-menu';
import { useOptionSearch } from '@/hooks/use-option-search';
import { getEmptyMenuMessage } from '@/lib/option-queries';
import { joinParts } from '@/lib/text';

/** SelectField or FilterChip props for choosing a business unit in an administrator's scope. */
export function useBusinessUnitOptions(
  selectedId: string | null | undefined,
  onSelect: (businessUnit: BusinessUnitNode) => void,
  isOffered: (businessUnit: BusinessUnitNode) => boolean = () => true,
): SelectMenuProps<string> & { valueLabel: string | undefined } {
  const { t } = useTranslation();
  const query = useBusinessUnitsQuery();
  const businessUnits = query.data ?? [];
  const searchProps = useOptionSearch(
    businessUnits.filter(isOffered).map(({ id, name, code, currency, active }) => ({
      value: id,
      label: name,
      description: joinParts(code, currency, !active && t('admin.units.inactive')),
    })),
  );

  return {
    ...searchProps,
    value: selectedId,
    valueLabel: businessUnits.find(({ id }) => id === selectedId)?.name,
    onChange: (businessUnitId) => {
      const businessUnit = businessUnits.find(({ id }) => id === businessUnitId);
      if (businessUnit) onSelect(businessUnit);
    },
    emptyMessage: getEmptyMenuMessage(t, query),
  };
}
