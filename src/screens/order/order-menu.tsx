import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '@/api/generated';
import { CartFillSheet } from '@/components/cart/cart-fill-sheet';
import { SaveFavoriteSheet } from '@/components/favorites/favorite-name-sheets';
import { useReorder } from '@/components/favorites/use-reorder';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import { useDisclosure } from '@/hooks/use-disclosure';

export function OrderMenu({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const favoriteSheet = useDisclosure();
  const { startReorder, cartFill } = useReorder({ orderId: order.id });

  return (
    <>
      <OverflowMenu
        title={order.refOrderNo}
        actions={[
          { label: t('favorites.reorder'), icon: 'reorder', tint: 'blue', onPress: startReorder },
          { label: t('favorites.saveAs'), icon: 'favorite', tint: 'orange', onPress: favoriteSheet.open },
        ]}
      />
      <SaveFavoriteSheet sheet={favoriteSheet} lines={order.lines} />
      <CartFillSheet cartFill={cartFill} />
    </>
  );
}
