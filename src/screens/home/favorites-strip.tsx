import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useFavoritesQuery } from '@/api/favorites';
import type { FavoriteResponse } from '@/api/generated';
import { flattenPages } from '@/api/paged-query';
import { CartFillSheet } from '@/components/cart/cart-fill-sheet';
import { ItemImage } from '@/components/catalog/item-image';
import { useReorder } from '@/components/favorites/use-reorder';
import { Card, RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice, OfflineHint } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { usePalette } from '@/hooks/use-palette';
import { translateError } from '@/lib/api-error';
import { joinParts } from '@/lib/text';
import { presentToast } from '@/stores/active-toast';

const MAX_TILE_COUNT = 8;

/** The whole tile is the reorder button. */
function FavoriteTile({ favorite, className }: { favorite: FavoriteResponse; className?: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { startReorder, isPending, cartFill } = useReorder({ favoriteId: favorite.id });
  const summary = joinParts(
    t('punchout.lineCount', { count: favorite.lineCount }),
    formatMoney(favorite.total, favorite.currency),
  );

  function presentOfflineToast(): void {
    presentToast({ message: t('favorites.needsConnection'), tone: 'info' });
  }

  return (
    <>
      <Card
        aria-label={t('favorites.reorderNamed', { name: favorite.name })}
        aria-busy={isPending}
        accessibilityHint={summary}
        onPress={isOnline ? startReorder : presentOfflineToast}
        className={twJoin('flex-row items-center p-3', className)}
      >
        <ItemImage url={favorite.thumbnailUrl} size={48} />
        <View className="shrink grow">
          <Text variant="strong" numberOfLines={1}>
            {favorite.name}
          </Text>
          <Text variant="caption">{summary}</Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-fill">
          {isPending ? (
            <ActivityIndicator aria-hidden color={palette.content} />
          ) : (
            <Icon name={isOnline ? 'reorder' : 'offline'} size={20} />
          )}
        </View>
      </Card>
      <CartFillSheet cartFill={cartFill} />
    </>
  );
}

function FavoriteTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isPaused, refetch } = useFavoritesQuery();
  const favorites = flattenPages(data).slice(0, MAX_TILE_COUNT);
  const [firstFavorite] = favorites;

  if (firstFavorite && favorites.length === 1) return <FavoriteTile favorite={firstFavorite} />;
  if (favorites.length > 1) {
    return (
      <View className="-mx-5">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-3 px-5">
          {favorites.map((favorite) => (
            <FavoriteTile key={favorite.id} favorite={favorite} className="max-w-[280px]" />
          ))}
        </ScrollView>
      </View>
    );
  }
  if (data) {
    return (
      <RowGroup>
        <MenuRow
          icon="favorite"
          tint="orange"
          label={t('favorites.empty')}
          onPress={() => navigation.navigate('Suppliers')}
        />
      </RowGroup>
    );
  }
  if (isPaused) return <OfflineHint />;
  if (!error) return <CardListSkeleton cardCount={1} />;
  return (
    <Notice
      tone="danger"
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

export function FavoritesStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllButton = (
    <Pressable
      role="button"
      aria-label={t('favorites.seeAll')}
      hitSlop={15}
      onPress={() => navigation.navigate('Favorites')}
      className="flex-row items-center active:opacity-60"
    >
      <Text variant="label" tone="content">
        {t('common.seeAll')}
      </Text>
      <Icon name="chevronRight" size={18} />
    </Pressable>
  );

  return (
    <>
      <SectionTitle title={t('favorites.title')} accessory={seeAllButton} />
      <FavoriteTiles />
    </>
  );
}
