import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitEntryMutation } from '@/api/stock-outbox';
import { type ChargeValues, ChargeWorkOrderField, useChargeForm } from '@/components/stock/charge-form';
import { presentEntryToast } from '@/components/stock/movement-toasts';
import { QuantityRow } from '@/components/stock/quantity-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { type IssueEntry, translateStockError } from '@/lib/outbox-entries';

function CorrectionForm({ entry, onClose }: { entry: IssueEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useChargeForm(entry);
  const { field: qtyField } = useController({ control, name: 'qty' });
  const submitMutation = useSubmitEntryMutation();

  function submitCorrection(values: ChargeValues): void {
    submitMutation.mutate(
      { ...entry, ...values, refusal: undefined },
      {
        onSuccess: (result, correctedEntry) => {
          presentEntryToast(t('stock.issue.done', { ...values }), correctedEntry, result);
          onClose();
        },
      },
    );
  }

  return (
    <>
      <QuantityRow
        label={t('stock.qty')}
        name={entry.item.name}
        value={qtyField.value}
        onChange={qtyField.onChange}
      />
      <ChargeWorkOrderField control={control} storeId={entry.store.id} />
      {submitMutation.error && (
        <Notice tone="danger" message={translateStockError(t, submitMutation.error)} />
      )}
      <Button
        label={t('stock.outbox.resend')}
        isPending={submitMutation.isPending}
        onPress={handleSubmit(submitCorrection)}
      />
    </>
  );
}

/** Changes the quantity or work order of a refused use, which keeps its time and Idempotency-Key. */
export function IssueCorrectionSheet({
  entry,
  isOpen,
  onClose,
}: {
  entry: IssueEntry;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('stock.outbox.fixTitle')} description={entry.item.name}>
      <CorrectionForm key={entry.id} entry={entry} onClose={onClose} />
    </Sheet>
  );
}
