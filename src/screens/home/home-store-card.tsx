import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BinShelves } from '@/components/artwork/bin-shelves';
import { AccentCard } from '@/components/ui/accent-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOpenTab } from '@/hooks/use-open-tab';
import { selectStore } from '@/stores/selected-store';
import { useCurrentUser } from '@/stores/session-store';

function PillButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      hitSlop={9}
      onPress={onPress}
      className="mt-2 min-h-8 max-w-full flex-row items-center gap-1.5 self-start rounded-2xl bg-on-accent px-3.5 py-1 active:opacity-70"
    >
      <Text variant="label" className="shrink text-white">
        {label}
      </Text>
      <Icon name="arrowUpRight" size={14} color="white" />
    </Pressable>
  );
}

export function HomeStoreCard({ lowStockCount }: { lowStockCount: number | undefined }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const { homeStore } = useCurrentUser();

  function openHomeStoreStock(): void {
    selectStore(null);
    navigation.navigate('Tabs', { screen: 'Stock', params: { view: lowStockCount ? 'low' : 'all' } });
  }

  return (
    <AccentCard>
      <View className="absolute -bottom-4 left-[69%]">
        <BinShelves variant="home" width={164} />
      </View>
      <View className="w-[68%] gap-0.5">
        <Text variant="label" tone="on-accent" className="text-[12px] uppercase tracking-[0.4px]">
          {t('profile.homeStore')}
        </Text>
        <Text variant="subtitle" tone="on-accent" numberOfLines={2}>
          {homeStore?.name ?? t('home.noHomeStore')}
        </Text>
        <Text variant="caption" tone="on-accent" numberOfLines={3}>
          {homeStore?.site.name ?? t('home.noHomeStoreHint')}
        </Text>
        {homeStore ? (
          <PillButton
            label={lowStockCount ? t('home.lowStock', { count: lowStockCount }) : t('home.browseStock')}
            onPress={openHomeStoreStock}
          />
        ) : (
          <PillButton label={t('home.chooseHomeStore')} onPress={() => openTab('Profile')} />
        )}
      </View>
    </AccentCard>
  );
}
