import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteSummary } from '@/api/generated';
import { createEmployeeReportRequest, type EmployeeReportKind, useEmployeeReportQuery } from '@/api/reports';
import { useBusinessUnitOptions } from '@/components/business-units/use-business-unit-options';
import { ExportButton } from '@/components/documents/export-sheet';
import { ChipRow } from '@/components/ui/chip';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { EmployeeList } from './employee-list';
import { MenuChip } from '../menu-chip';
import { SiteFilterChip } from '../site-filter-chip';

/** The site report groups one business unit by site. The consolidated report includes the units below it. */
export function EmployeeReport({ kind, tabBar }: { kind: EmployeeReportKind; tabBar: ReactNode }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [businessUnit, setBusinessUnit] = useState<{ id: string; name: string }>(user.businessUnit);
  const [site, setSite] = useState<SiteSummary>();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const filters = { businessUnitId: businessUnit.id, siteId: site?.id, q };
  const reportQuery = useEmployeeReportQuery(kind, filters);
  const businessUnitOptions = useBusinessUnitOptions(businessUnit.id, (selectedBusinessUnit) => {
    setBusinessUnit(selectedBusinessUnit);
    setSite(undefined);
  });

  function clearFilters(): void {
    setSearchText('');
    setSite(undefined);
  }

  return (
    <Screen
      title={t('reports.title')}
      actions={
        <ExportButton
          title={t(`reports.employees.${kind}.title`)}
          description={joinParts(businessUnit.name, site?.name, q && t('reports.employees.matching', { q }))}
          requests={{ pdf: createEmployeeReportRequest(kind, filters) }}
        />
      }
      toolbar={
        <>
          {tabBar}
          <SearchField
            placeholder={t('reports.employees.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            <MenuChip
              {...businessUnitOptions}
              label={t('reports.employees.businessUnit')}
              valueLabel={businessUnit.name}
            />
            {kind === 'site' && (
              <SiteFilterChip site={site} businessUnitId={businessUnit.id} onChange={setSite} />
            )}
          </ChipRow>
        </>
      }
    >
      <EmployeeList
        kind={kind}
        query={reportQuery}
        scrollResetKey={JSON.stringify(filters)}
        emptyState={
          q || site ? (
            <NoResultsState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="users"
              title={t('reports.employees.empty')}
              message={t('reports.employees.emptyHint', { name: businessUnit.name })}
            />
          )
        }
      />
    </Screen>
  );
}
