import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDashboardQuery } from '@/api/dashboard';
import { invalidateResources } from '@/api/query-client';
import { UnreviewedCarts } from '@/components/punchout/unreviewed-carts';
import { SearchScanButton } from '@/components/scanner/scan-button';
import { OutboxBanner } from '@/components/stock/outbox-banner';
import { FIELD_BOX_CLASSES } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { QueryPlaceholder, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { getFirstName } from '@/lib/text';
import { useCurrentUser, useIsAdmin } from '@/stores/session-store';

import { CountCards } from './count-cards';
import { FavoritesStrip } from './favorites-strip';
import { HomeSkeleton } from './home-skeleton';
import { HomeStoreCard } from './home-store-card';
import { HomeTitleBar } from './home-title-bar';
import { IncomingOrders } from './incoming-orders';
import { SetupCard } from './setup-card';

function SearchShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={FIELD_BOX_CLASSES}>
      <Pressable
        role="button"
        aria-label={t('catalog.searchAction')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog', params: { focusSearch: true } })}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Icon name="search" color="muted" />
        <Text tone="muted" numberOfLines={1} className="flex-1 text-lg">
          {t('catalog.searchPlaceholder')}
        </Text>
      </Pressable>
      <View className="-me-3">
        <SearchScanButton />
      </View>
    </View>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isAdmin = useIsAdmin();
  const dashboardQuery = useDashboardQuery();
  const dashboard = dashboardQuery.data;

  function refreshHome(): Promise<unknown> {
    invalidateResources('favorites', 'punchout');
    return dashboardQuery.refetch();
  }

  return (
    <Screen titleBar={<HomeTitleBar />}>
      <ScreenScrollView onRefresh={refreshHome}>
        <Text role="heading" variant="title">
          {t('home.greeting', { name: getFirstName(user.fullName) })}
        </Text>
        <StaleDataBanner query={dashboardQuery} />
        {isAdmin && <SetupCard />}
        <SearchShortcut />
        <UnreviewedCarts />
        <OutboxBanner />
        <HomeStoreCard lowStockCount={dashboard?.lowStockCount} />
        {dashboard ? (
          <>
            <CountCards dashboard={dashboard} />
            <FavoritesStrip />
            <IncomingOrders orders={dashboard.incomingOrders} />
          </>
        ) : (
          <QueryPlaceholder query={dashboardQuery} skeleton={<HomeSkeleton />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
