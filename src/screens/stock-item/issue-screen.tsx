import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitEntryMutation } from '@/api/stock-outbox';
import { type ChargeValues, ChargeWorkOrderField, useChargeForm } from '@/components/stock/charge-form';
import { presentEntryToast } from '@/components/stock/movement-toasts';
import { useLastWorkOrderStore } from '@/stores/last-work-order-store';
import { getServerTimestamp } from '@/stores/server-clock';

import { MovementFormScreen } from './movement-form-screen';
import { type StockItem, StockItemLoader } from './stock-item-loader';

function IssueForm({ stockItem }: { stockItem: StockItem }) {
  const { t } = useTranslation();
  const { store, item } = stockItem;
  const { control, handleSubmit, formState } = useChargeForm({});
  const { field: qtyField } = useController({ control, name: 'qty' });
  const submitMutation = useSubmitEntryMutation();

  function submitIssue(values: ChargeValues): void {
    submitMutation.mutate(
      { kind: 'issue', id: randomUUID(), occurredAt: getServerTimestamp(), store, item, ...values },
      {
        onSuccess: (result, entry) => {
          useLastWorkOrderStore.setState({ workOrderNo: values.workOrderNo });
          presentEntryToast(t('stock.issue.done', { ...values }), entry, result);
        },
      },
    );
  }

  return (
    <MovementFormScreen
      title={t('stock.issue.title')}
      stockItem={stockItem}
      qty={qtyField.value}
      onQtyChange={qtyField.onChange}
      isDirty={formState.isDirty}
      mutation={submitMutation}
      submitLabel={t('stock.issue.submit', { qty: qtyField.value })}
      onSubmit={handleSubmit(submitIssue)}
      worksOffline
    >
      <ChargeWorkOrderField control={control} storeId={store.id} />
    </MovementFormScreen>
  );
}

export function IssueScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  return (
    <StockItemLoader title={t('stock.issue.title')} itemId={route.params.itemId}>
      {(stockItem) => <IssueForm stockItem={stockItem} />}
    </StockItemLoader>
  );
}
