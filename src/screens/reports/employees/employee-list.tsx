import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EmployeeGroup, EmployeeReportPage, EmployeeRow } from '@/api/generated';
import { flattenPages, type PagedQuery } from '@/api/paged-query';
import type { EmployeeReportKind } from '@/api/reports';
import { AccentCard } from '@/components/ui/accent-card';
import { Card } from '@/components/ui/card';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { QueryList } from '@/components/ui/query-list';
import { GroupTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

/** Maps the id of each group's first loaded row to the group. */
function mapFirstRowsToGroups(rows: EmployeeRow[], groups: EmployeeGroup[]): Map<string, EmployeeGroup> {
  const groupByRowId = new Map<string, EmployeeGroup>();
  for (const group of groups) {
    const firstRow = rows.find(({ groupId }) => groupId === group.id);
    if (firstRow) groupByRowId.set(firstRow.id, group);
  }
  return groupByRowId;
}

function ReportTotals({ kind, report }: { kind: EmployeeReportKind; report: EmployeeReportPage }) {
  const { t } = useTranslation();
  return (
    <AccentCard>
      <View className="gap-0.5">
        <Text variant="subtitle" tone="on-accent">
          {t('reports.employees.count', { count: report.employeeCount })}
        </Text>
        <Text variant="caption" tone="on-accent">
          {joinParts(
            t(`reports.employees.${kind}.scope`),
            report.inactiveCount > 0 && t('reports.employees.inactiveCount', { count: report.inactiveCount }),
          )}
        </Text>
      </View>
    </AccentCard>
  );
}

function EmployeeCard({ employee, showsSite }: { employee: EmployeeRow; showsSite: boolean }) {
  const { t } = useTranslation();
  return (
    <Card accessible className="flex-row items-center py-2.5 ps-3">
      <InitialsBadge fullName={employee.fullName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {employee.fullName}
          </Text>
          <Text variant="amount" selectable className="shrink text-base">
            {employee.employeeId}
          </Text>
        </View>
        <Text variant="caption">
          {joinParts(t(`common.roles.${employee.role}`), showsSite && employee.siteName)}
        </Text>
        {!employee.active && (
          <Text variant="label" tone="warning">
            {t('reports.employees.inactive')}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface EmployeeListProps {
  kind: EmployeeReportKind;
  query: PagedQuery<EmployeeRow, EmployeeReportPage>;
  scrollResetKey: string;
  emptyState: ReactNode;
}

export function EmployeeList({ kind, query, ...listProps }: EmployeeListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const { data } = query;
  const report = data?.pages[0];
  const groupByRowId = useMemo(
    () => mapFirstRowsToGroups(flattenPages(data), data?.pages[0]?.groups ?? []),
    [data],
  );

  function renderEmployee(employee: EmployeeRow) {
    const group = groupByRowId.get(employee.id);
    return (
      <View className="gap-2.5">
        {group && (
          <GroupTitle
            title={joinParts(group.name ?? t('reports.employees.noSite'), formatNumber(group.employeeCount))}
          />
        )}
        <EmployeeCard employee={employee} showsSite={kind === 'consolidated'} />
      </View>
    );
  }

  return (
    <QueryList
      {...listProps}
      query={query}
      getKey={(employee) => employee.id}
      renderItem={renderEmployee}
      extraData={groupByRowId}
      skeleton={<CardListSkeleton hasIconTile />}
      header={report && report.employeeCount > 0 && <ReportTotals kind={kind} report={report} />}
    />
  );
}
