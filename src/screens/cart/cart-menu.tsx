import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type MenuAction, OverflowMenu } from '@/components/ui/overflow-menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOpenTab } from '@/hooks/use-open-tab';
import { clearCart } from '@/stores/cart-store';

import { useSaveDraft } from './use-save-draft';

export function CartMenu() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const saveDraft = useSaveDraft();
  const clearSheet = useDisclosure();

  const actions: MenuAction[] = [
    { label: t('cart.addMore'), icon: 'search', tint: 'blue', onPress: () => openTab('Catalog') },
    { label: t('orders.drafts.save'), icon: 'draft', tint: 'grey', onPress: saveDraft },
    { label: t('cart.clear'), icon: 'delete', tint: 'rose', onPress: clearSheet.open },
  ];

  return (
    <>
      <OverflowMenu title={t('cart.title')} actions={actions} />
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
