import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdminSitesQuery } from '@/api/admin-sites';
import type { AdminSiteResponse } from '@/api/generated';
import { RecordCard } from '@/components/admin/record-card';
import { BusinessUnitChip } from '@/components/business-units/business-unit-chip';
import { StatusBadge } from '@/components/orders/status-badge';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';

function SiteCard({ site }: { site: AdminSiteResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordCard
      leading={<IconTile icon="site" tint={site.active ? 'green' : 'grey'} />}
      title={site.name}
      description={site.businessUnitName}
      detail={t('admin.stores.count', { count: site.storeCount })}
      badge={!site.active && <StatusBadge status="cancelled" label={t('admin.inactive')} />}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    />
  );
}

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [businessUnitId, setBusinessUnitId] = useState<string>();
  const filters = { q, businessUnitId };
  const sitesQuery = useAdminSitesQuery(filters);

  function clearFilters(): void {
    setQ('');
    setBusinessUnitId(undefined);
  }

  return (
    <Screen
      title={t('admin.sites.title')}
      toolbar={
        <>
          <DebouncedSearchField placeholder={t('admin.sites.search')} q={q} onSearch={setQ} />
          <ChipRow>
            <BusinessUnitChip businessUnitId={businessUnitId} onChange={setBusinessUnitId} />
          </ChipRow>
        </>
      }
      footer={
        <Button icon="plus" label={t('admin.sites.add')} onPress={() => navigation.navigate('NewSite')} />
      }
    >
      <QueryList
        query={sitesQuery}
        getKey={(site) => site.id}
        renderItem={(site) => <SiteCard site={site} />}
        scrollResetKey={JSON.stringify(filters)}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          filters.q || businessUnitId ? (
            <NoResultsState onClear={clearFilters} />
          ) : (
            <EmptyState icon="site" title={t('admin.sites.empty')} message={t('admin.sites.emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
