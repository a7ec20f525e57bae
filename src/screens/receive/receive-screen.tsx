import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderLineResponse, OrderResponse } from '@/api/generated';
import { useOrderQuery, useReceiveOrderMutation } from '@/api/orders';
import { presentReceiptToast } from '@/components/orders/receipt-toast';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, OfflineHint } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { type QueryState, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { UnsavedChangesPrompt } from '@/components/ui/unsaved-changes-prompt';
import { useIsOnline } from '@/hooks/use-is-online';
import type { QtyByLineId } from '@/lib/receipt-scans';

import { ReceiveHeader } from './receive-header';
import { ReceiveLineCard } from './receive-line-card';
import { ReceiveScanButton } from './receive-scan-button';

function NothingToReceiveScreen({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('orders.receive.title')} subtitle={order.refOrderNo}>
      <ScreenScrollView>
        <EmptyState
          icon="checkAll"
          title={t('orders.receive.nothingOutstanding')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function ReceiveForm({ order, query }: { order: OrderResponse; query: QueryState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const receiveMutation = useReceiveOrderMutation(order);
  // A line without an entry is received in full.
  const [qtyByLineId, setQtyByLineId] = useState<QtyByLineId>({});

  const openLines = order.permissions.canReceive ? order.lines.filter((line) => line.qtyOutstanding > 0) : [];
  const getQty = (line: OrderLineResponse) => Math.min(qtyByLineId[line.id] ?? Infinity, line.qtyOutstanding);
  const receiptLines = openLines
    .map((line) => ({ orderLineId: line.id, qty: getQty(line) }))
    .filter(({ qty }) => qty > 0);
  const totalQty = receiptLines.reduce((total, { qty }) => total + qty, 0);
  const isComplete = openLines.every((line) => getQty(line) === line.qtyOutstanding);
  const isSubmitted = receiveMutation.isPending || receiveMutation.isSuccess;

  function toggleAllQuantities(): void {
    setQtyByLineId(isComplete ? Object.fromEntries(openLines.map((line) => [line.id, 0])) : {});
  }

  function submitReceipt(): void {
    receiveMutation.mutate(
      { lines: receiptLines },
      {
        onSuccess: (updatedOrder) => {
          presentReceiptToast(
            updatedOrder,
            t(isComplete ? 'orders.receive.completed' : 'orders.receive.recorded'),
          );
          navigation.goBack();
        },
      },
    );
  }

  const footer = (
    <>
      <OfflineHint />
      <ErrorNotice error={receiveMutation.error} />
      <Button
        label={isComplete ? t('orders.receive.confirmAll') : t('orders.receive.confirm', { count: totalQty })}
        disabled={!isOnline || totalQty === 0}
        isPending={receiveMutation.isPending}
        onPress={submitReceipt}
      />
    </>
  );

  if (openLines.length === 0) return <NothingToReceiveScreen order={order} />;
  return (
    <Screen
      title={t('orders.receive.title')}
      subtitle={order.refOrderNo}
      actions={
        <ReceiveScanButton
          storeId={order.deliveryStore.id}
          openLines={openLines}
          qtyByLineId={qtyByLineId}
          onChange={setQtyByLineId}
        />
      }
      footer={footer}
    >
      <ScreenList
        items={openLines}
        getKey={(line) => line.id}
        renderItem={(line) => (
          <ReceiveLineCard line={line} qty={getQty(line)} setQtyByLineId={setQtyByLineId} />
        )}
        extraData={qtyByLineId}
        header={
          <>
            <StaleDataBanner query={query} />
            <ReceiveHeader order={order} isComplete={isComplete} onToggleAll={toggleAllQuantities} />
          </>
        }
      />
      <UnsavedChangesPrompt hasUnsavedChanges={!isComplete && totalQty > 0 && !isSubmitted} />
    </Screen>
  );
}

export function ReceiveScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  if (!orderQuery.data)
    return (
      <PlaceholderScreen
        title={t('orders.receive.title')}
        query={orderQuery}
        skeleton={<CardListSkeleton hasImage />}
      />
    );
  return <ReceiveForm order={orderQuery.data} query={orderQuery} />;
}
