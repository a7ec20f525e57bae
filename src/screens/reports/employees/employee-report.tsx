import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteSummary } from '@/api/generated';
import { createEmployeeReportRequest, type EmployeeReportKind, useEmployeeReportQuery } from '@/api/reports';
import { useBusinessUnitOptions } from '@/components/business-units/use-business-unit-options';
import { ExportButton } from '@/components/documents/export-sheet';
import { ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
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
  const [q, setQ] = useState('');
  const filters = { businessUnitId: businessUnit.id, siteId: site?.id, q };
  const reportQuery = useEmployeeReportQuery(kind, filters);
  const businessUnitOptions = useBusinessUnitOptions(businessUnit.id, (selectedBusinessUnit) => {
    setBusinessUnit(selectedBusinessUnit);
    setSite(undefined);
  });

  function clearFilters(): void {
    setQ('');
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
          <DebouncedSearchField
            placeholder={t('reports.employees.searchPlaceholder')}
            q={q}
            onSearch={setQ}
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
