import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteSummary } from '@/api/generated';
import { flattenPages, loadNextPage } from '@/api/paged-query';
import { useReportSitesQuery } from '@/api/reports';
import { FilterChip } from '@/components/ui/filter-chip';
import { useOptionSearch } from '@/hooks/use-option-search';
import { getEmptyMenuMessage } from '@/lib/option-queries';

interface SiteFilterChipProps {
  site: SiteSummary | undefined;
  /** Limits the options to the sites of one business unit. */
  businessUnitId?: string;
  onChange: (site: SiteSummary | undefined) => void;
}

export function SiteFilterChip({ site, businessUnitId, onChange }: SiteFilterChipProps) {
  const { t } = useTranslation();
  const sitesQuery = useReportSitesQuery();
  const sites = flattenPages(sitesQuery.data).filter(
    (candidate) => !businessUnitId || candidate.businessUnitId === businessUnitId,
  );
  const searchProps = useOptionSearch(sites.map(({ id, name }) => ({ value: id, label: name })));

  // The search and the filter by business unit need every page.
  useEffect(() => {
    if (!sitesQuery.isPaused) loadNextPage(sitesQuery);
  }, [sitesQuery]);

  return (
    <FilterChip
      {...searchProps}
      label={site ? t('reports.tabs.site') : t('reports.allSites')}
      value={site?.id}
      valueLabel={site?.name}
      emptyMessage={getEmptyMenuMessage(t, sitesQuery)}
      onChange={(siteId) => onChange(sites.find(({ id }) => id === siteId))}
      onClear={() => onChange(undefined)}
    />
  );
}
