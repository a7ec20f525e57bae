import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdminSiteQuery } from '@/api/admin-sites';
import { useSiteStoresQuery } from '@/api/admin-stores';
import type { AdminSiteResponse, AdminStoreResponse } from '@/api/generated';
import { RecordCard } from '@/components/admin/record-card';
import { StatusBadge } from '@/components/orders/status-badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { InlineMessage, Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { STORE_ICONS } from '@/constants/icons';

function StoreCard({ store }: { store: AdminStoreResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordCard
      leading={<IconTile icon={STORE_ICONS[store.kind]} tint={store.active ? 'blue' : 'grey'} />}
      title={store.name}
      description={t(`common.storeKinds.${store.kind}`)}
      detail={store.selfService ? t('admin.stores.selfService') : undefined}
      badge={!store.active && <StatusBadge status="cancelled" label={t('admin.inactive')} />}
      onPress={() => navigation.navigate('EditStore', { storeId: store.id })}
    />
  );
}

function SiteDetails({ site }: { site: AdminSiteResponse }) {
  const { t } = useTranslation();
  return (
    <>
      {!site.active && <Notice tone="warning" icon="block" message={t('admin.sites.inactiveNotice')} />}
      <Card>
        <Field label={t('admin.sites.deliveryAddress')}>
          {site.deliveryAddress ? (
            <Text selectable>{site.deliveryAddress}</Text>
          ) : (
            <InlineMessage tone="warning" message={t('admin.sites.noDeliveryAddress')} />
          )}
        </Field>
        {site.externalSiteId ? (
          <>
            <Divider />
            <Field label={t('admin.sites.externalId')}>
              <Text selectable>{site.externalSiteId}</Text>
            </Field>
          </>
        ) : null}
      </Card>
      <SectionTitle title={t('admin.stores.title')} />
    </>
  );
}

export function SiteScreen({ route }: StaticScreenProps<{ siteId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId } = route.params;
  const siteQuery = useAdminSiteQuery(siteId);
  const storesQuery = useSiteStoresQuery(siteId);
  const site = siteQuery.data;
  if (!site) return <PlaceholderScreen title={t('admin.sites.site')} query={siteQuery} />;

  return (
    <Screen
      title={site.name}
      subtitle={site.businessUnitName}
      actions={
        <IconButton
          icon="edit"
          label={t('admin.sites.edit')}
          onPress={() => navigation.navigate('EditSite', { siteId })}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('admin.stores.add')}
          onPress={() => navigation.navigate('NewStore', { siteId })}
        />
      }
    >
      <QueryList
        query={storesQuery}
        getKey={(store) => store.id}
        renderItem={(store) => <StoreCard store={store} />}
        header={<SiteDetails site={site} />}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={<EmptyState title={t('admin.stores.empty')} message={t('admin.stores.emptyHint')} />}
      />
    </Screen>
  );
}
