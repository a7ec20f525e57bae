import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { StoreSummary } from '@/api/generated';
import { useSubmitCartMutation } from '@/api/orders';
import { WORK_ORDER_PATTERN } from '@/constants/limits';
import { type ApiError, hasErrorCode } from '@/lib/api-error';
import { describeSubmission, findShortLine } from '@/lib/drafts';
import { presentToast } from '@/stores/active-toast';
import { updateCartLine, useCartStore } from '@/stores/cart-store';
import { useCurrentUser } from '@/stores/session-store';

import { useShowInOrders } from './use-show-in-orders';

export interface Checkout {
  deliveryStore: StoreSummary | null;
  fieldErrors: { workOrderNo?: string; deliveryStore?: string };
  submitCart: () => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
  /** The line whose source sheet is open. */
  sourceLineId: string | null;
  setSourceLineId: (lineId: string | null) => void;
}

/** Validates and submits the cart. When stock has run out, it opens the other sources of that line. */
export function useCheckout(workOrderInputRef: RefObject<TextInput | null>): Checkout {
  const { t } = useTranslation();
  const showInOrders = useShowInOrders();
  const { homeStore } = useCurrentUser();
  const deliveryStore = useCartStore((cart) => cart.deliveryStore) ?? homeStore;
  const isWorkOrderValid = useCartStore((cart) => WORK_ORDER_PATTERN.test(cart.workOrderNo));
  const { mutate, isPending, error, reset } = useSubmitCartMutation();
  const [isValidated, setIsValidated] = useState(false);
  const [sourceLineId, setSourceLineId] = useState<string | null>(null);

  function offerOtherSources(submissionError: ApiError): void {
    const shortLine = findShortLine(useCartStore.getState().lines, submissionError);
    if (!shortLine) return;
    updateCartLine(shortLine.id, shortLine);
    setSourceLineId(shortLine.id);
  }

  function handleRefusal(submissionError: Error): void {
    if (hasErrorCode(submissionError, 'insufficient_stock')) offerOtherSources(submissionError);
    if (hasErrorCode(submissionError, 'work_order_check_pending')) {
      showInOrders({ message: t('orders.drafts.held'), tone: 'info' });
    }
  }

  function submitCart(): void {
    setIsValidated(true);
    if (!isWorkOrderValid) {
      workOrderInputRef.current?.focus();
    } else if (!deliveryStore) {
      // The field cannot take focus, and is off screen in a long cart.
      presentToast({ message: t('cart.deliveryStoreRequired'), tone: 'error' });
    } else {
      mutate(deliveryStore, {
        onSuccess: (order) => showInOrders({ message: describeSubmission(t, order) }),
        onError: handleRefusal,
      });
    }
  }

  const fieldErrors = {
    workOrderNo: isValidated && !isWorkOrderValid ? t('cart.workOrder.invalid') : undefined,
    deliveryStore: isValidated && !deliveryStore ? t('cart.deliveryStoreRequired') : undefined,
  };
  return {
    deliveryStore,
    fieldErrors,
    submitCart,
    isPending,
    error,
    clearError: reset,
    sourceLineId,
    setSourceLineId,
  };
}
