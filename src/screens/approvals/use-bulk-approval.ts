import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Approval, useApproveOrdersMutation } from '@/api/approvals';
import { type Disclosure, useDisclosure } from '@/hooks/use-disclosure';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

export const MAX_BULK_APPROVAL_COUNT = 100;

export interface BulkApproval {
  isSelecting: boolean;
  selectedOrders: Approval[];
  /** Also starts the selection mode. */
  selectOrders: (orders: Approval[]) => void;
  toggleOrder: (order: Approval) => void;
  stopSelecting: () => void;
  approveSelectedOrders: () => void;
  mutation: ReturnType<typeof useApproveOrdersMutation>;
  resultSheet: Disclosure;
}

/** The selection among `pendingOrders` and its approval. An order that leaves the list leaves the selection. */
export function useBulkApproval(pendingOrders: Approval[]): BulkApproval {
  const { t } = useTranslation();
  const mutation = useApproveOrdersMutation();
  const resultSheet = useDisclosure();
  // Null outside the selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedOrders = pendingOrders.filter(({ id }) => selectedIds?.includes(id));
  const isSelecting = selectedIds !== null && pendingOrders.length > 0;
  const stopSelecting = () => setSelectedIds(null);

  // Going back ends the selection mode first.
  usePreventRemove(isSelecting, stopSelecting);

  function selectOrders(orders: Approval[]): void {
    setSelectedIds(orders.map(({ id }) => id));
  }

  function toggleOrder(order: Approval): void {
    const otherOrders = selectedOrders.filter(({ id }) => id !== order.id);
    selectOrders(selectedIds?.includes(order.id) ? otherOrders : [...otherOrders, order]);
  }

  function approveSelectedOrders(): void {
    mutation.mutate(selectedOrders, {
      onSuccess: ({ approvedCount, failures }) => {
        stopSelecting();
        if (failures.length > 0) resultSheet.open();
        else presentToast({ message: t('approvals.bulk.approved', { count: approvedCount }) });
      },
      onError: presentErrorToast,
    });
  }

  return {
    isSelecting,
    selectedOrders,
    selectOrders,
    toggleOrder,
    stopSelecting,
    approveSelectedOrders,
    mutation,
    resultSheet,
  };
}
