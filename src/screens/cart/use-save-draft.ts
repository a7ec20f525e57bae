import { useTranslation } from 'react-i18next';

import { useSaveDraftMutation } from '@/api/drafts';

import { useShowInOrders } from './use-show-in-orders';

/** Returns a function that saves the cart as a draft and shows it in Orders. */
export function useSaveDraft(): () => void {
  const { t } = useTranslation();
  const showInOrders = useShowInOrders();
  return useSaveDraftMutation(() => showInOrders({ message: t('orders.drafts.saved') })).mutate;
}
