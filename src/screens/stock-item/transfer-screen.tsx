import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useTransferStockMutation } from '@/api/stock-items';
import { presentMovementToast } from '@/components/stock/movement-toasts';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { SelectField } from '@/components/ui/select-field';

import { MovementFormScreen } from './movement-form-screen';
import { type StockItem, StockItemLoader } from './stock-item-loader';
import { TransferPreview } from './transfer-preview';

function TransferForm({ stockItem }: { stockItem: StockItem }) {
  const { t } = useTranslation();
  const { store, item } = stockItem;
  const schema = z.object({
    qty: z.number(),
    toStore: z.object({ id: z.string(), name: z.string() }, t('stock.transfer.storeRequired')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { qty: 1, toStore: undefined },
  });
  const { field: qtyField } = useController({ control, name: 'qty' });
  const { field: storeField, fieldState } = useController({ control, name: 'toStore' });
  const storeOptions = useStoreOptions(storeField.value?.id, storeField.onChange, store.site);
  const transferMutation = useTransferStockMutation();

  function submitTransfer({ qty, toStore }: z.infer<typeof schema>): void {
    const message = t('stock.transfer.done', { qty, store: toStore.name });
    transferMutation.mutate(
      { fromStoreId: store.id, toStoreId: toStore.id, itemId: item.id, qty },
      { onSuccess: ({ movement }) => presentMovementToast(message, movement.id) },
    );
  }

  return (
    <MovementFormScreen
      title={t('stock.transfer.title')}
      stockItem={stockItem}
      qty={qtyField.value}
      onQtyChange={qtyField.onChange}
      isDirty={formState.isDirty}
      mutation={transferMutation}
      submitLabel={t('stock.transfer.submit', { qty: qtyField.value })}
      onSubmit={handleSubmit(submitTransfer)}
    >
      <SelectField
        {...storeOptions}
        options={storeOptions.options.filter((option) => option.value !== store.id)}
        icon="store"
        label={t('stock.transfer.toStore')}
        valueLabel={storeField.value?.name}
        error={fieldState.error?.message}
      />
      {storeField.value && (
        <TransferPreview itemId={item.id} fromStore={store} toStore={storeField.value} qty={qtyField.value} />
      )}
    </MovementFormScreen>
  );
}

export function TransferScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  return (
    <StockItemLoader title={t('stock.transfer.title')} itemId={route.params.itemId}>
      {(stockItem) => <TransferForm stockItem={stockItem} />}
    </StockItemLoader>
  );
}
