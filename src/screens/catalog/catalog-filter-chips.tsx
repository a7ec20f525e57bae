import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api/generated';
import { useItemFacetsQuery } from '@/api/items';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FilterChip } from '@/components/ui/filter-chip';

export interface CatalogFilters {
  category?: string;
  type?: string;
  store?: StoreSummary;
  inStock?: boolean;
}

interface FacetChipProps {
  label: string;
  values: string[] | undefined;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FacetChip({ label, values = [], value, onChange }: FacetChipProps) {
  const options = values.map((facetValue) => ({ value: facetValue, label: facetValue }));
  return (
    <FilterChip
      label={label}
      options={options}
      value={value}
      valueLabel={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}

interface CatalogFilterChipsProps {
  filters: CatalogFilters;
  onChange: (filters: CatalogFilters) => void;
}

export function CatalogFilterChips({ filters, onChange }: CatalogFilterChipsProps) {
  const { t } = useTranslation();
  const { data: facets } = useItemFacetsQuery();
  const updateFilters = (changes: CatalogFilters) => onChange({ ...filters, ...changes });
  const storeOptions = useStoreOptions(filters.store?.id, (store) => updateFilters({ store }));

  return (
    <ChipRow>
      <FacetChip
        label={t('catalog.category')}
        values={facets?.categories}
        value={filters.category}
        onChange={(category) => updateFilters({ category })}
      />
      <FacetChip
        label={t('catalog.itemType')}
        values={facets?.itemTypes}
        value={filters.type}
        onChange={(type) => updateFilters({ type })}
      />
      <FilterChip
        {...storeOptions}
        label={t('catalog.store')}
        valueLabel={filters.store?.name}
        onClear={() => updateFilters({ store: undefined })}
      />
      <Chip
        label={t('catalog.inStock')}
        isSelected={filters.inStock === true}
        onPress={() => updateFilters({ inStock: !filters.inStock })}
      />
    </ChipRow>
  );
}
