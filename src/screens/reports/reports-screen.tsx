import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsAdmin } from '@/stores/session-store';

import { EmployeeReport } from './employees/employee-report';
import { createDefaultFilters } from './overview/overview-filter-chips';
import { OverviewReport } from './overview/overview-report';

const TABS = ['overview', 'site', 'consolidated'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  // The filters are held here so that they outlive a change of tab.
  const [overviewFilters, setOverviewFilters] = useState(createDefaultFilters);

  const tabBar = isAdmin && (
    <SegmentedControl
      options={TABS.map((value) => ({ value, label: t(`reports.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  if (isAdmin && tab !== 'overview') return <EmployeeReport key={tab} kind={tab} tabBar={tabBar} />;
  return <OverviewReport filters={overviewFilters} onChangeFilters={setOverviewFilters} tabBar={tabBar} />;
}
