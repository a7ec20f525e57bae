import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderLineRequest } from '@/api/generated';
import { SaveFavoriteSheet } from '@/components/favorites/favorite-name-sheets';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type MenuAction, OverflowMenu } from '@/components/ui/overflow-menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOpenTab } from '@/hooks/use-open-tab';
import { createLineRequest } from '@/lib/cart-lines';
import { clearCart, useCartStore } from '@/stores/cart-store';

import { useSaveDraft } from './use-save-draft';

export function CartMenu() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const saveDraft = useSaveDraft();
  const clearSheet = useDisclosure();
  const favoriteSheet = useDisclosure();
  const [favoriteLines, setFavoriteLines] = useState<OrderLineRequest[]>([]);

  function openFavoriteSheet(): void {
    setFavoriteLines(useCartStore.getState().lines.map(createLineRequest));
    favoriteSheet.open();
  }

  const actions: MenuAction[] = [
    { label: t('cart.addMore'), icon: 'search', tint: 'blue', onPress: () => openTab('Catalog') },
    { label: t('favorites.saveAs'), icon: 'favorite', tint: 'orange', onPress: openFavoriteSheet },
    { label: t('orders.drafts.save'), icon: 'draft', tint: 'grey', onPress: saveDraft },
    { label: t('cart.clear'), icon: 'delete', tint: 'rose', onPress: clearSheet.open },
  ];

  return (
    <>
      <OverflowMenu title={t('cart.title')} actions={actions} />
      <SaveFavoriteSheet sheet={favoriteSheet} lines={favoriteLines} />
      <ConfirmSheet
        isOpen={clearSheet.isOpen}
        onClose={clearSheet.close}
        title={t('cart.clearTitle')}
        description={t('cart.clearDescription')}
        confirmLabel={t('cart.clear')}
        isDestructive
        onConfirm={clearCart}
      />
    </>
  );
}
