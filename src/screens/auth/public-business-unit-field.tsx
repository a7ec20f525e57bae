import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicBusinessUnitsQuery } from '@/api/access-request-form';
import { flattenPages } from '@/api/paged-query';
import { LinkButton } from '@/components/ui/link-button';
import { findOptionLabel } from '@/components/ui/option-row';
import { SelectField } from '@/components/ui/select-field';
import { usePagedOptionSearch } from '@/hooks/use-paged-option-search';
import { translateError } from '@/lib/api-error';

interface PublicBusinessUnitFieldProps {
  value: string;
  onChange: (businessUnitId: string) => void;
  error?: string;
}

export function PublicBusinessUnitField({ value, onChange, error }: PublicBusinessUnitFieldProps) {
  const { t } = useTranslation();
  const { q, getMenuProps } = usePagedOptionSearch();
  const [selectedName, setSelectedName] = useState<string>();
  const query = usePublicBusinessUnitsQuery(q);
  const options = flattenPages(query.data).map(({ id, name }) => ({ value: id, label: name }));

  function selectBusinessUnit(businessUnitId: string): void {
    setSelectedName(findOptionLabel(options, businessUnitId));
    onChange(businessUnitId);
  }

  return (
    <SelectField
      icon="businessUnit"
      label={t('auth.access.businessUnit')}
      labelAccessory={query.isError && <LinkButton label={t('common.retry')} onPress={query.refetch} />}
      error={query.isError ? translateError(t, query.error) : error}
      options={options}
      value={value}
      valueLabel={selectedName}
      onChange={selectBusinessUnit}
      {...getMenuProps(query)}
    />
  );
}
