import { useTranslation } from 'react-i18next';

import { useBusinessUnitsQuery } from '@/api/business-units';
import { FilterChip } from '@/components/ui/filter-chip';

import { useBusinessUnitOptions } from './use-business-unit-options';

interface BusinessUnitChipProps {
  businessUnitId: string | undefined;
  onChange: (businessUnitId: string | undefined) => void;
}

/** Filters a list by business unit. It renders nothing for an administrator of a single one. */
export function BusinessUnitChip({ businessUnitId, onChange }: BusinessUnitChipProps) {
  const { t } = useTranslation();
  const businessUnitCount = useBusinessUnitsQuery().data?.length ?? 0;
  const menuProps = useBusinessUnitOptions(businessUnitId, ({ id }) => onChange(id));
  if (businessUnitCount < 2) return null;
  return <FilterChip {...menuProps} label={t('admin.units.unit')} onClear={() => onChange(undefined)} />;
}
