/** The form of a quantity that is charged or credited to a work order. */
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { WorkOrderField } from '@/components/work-orders/work-order-field';
import { WORK_ORDER_PATTERN } from '@/constants/limits';
import { useLastWorkOrderStore } from '@/stores/last-work-order-store';

export interface ChargeValues {
  qty: number;
  workOrderNo: string;
}

export function useChargeForm({
  qty = 1,
  workOrderNo = '',
}: Partial<ChargeValues>): UseFormReturn<ChargeValues> {
  const { t } = useTranslation();
  const schema = z.object({
    qty: z.number(),
    workOrderNo: z.string().regex(WORK_ORDER_PATTERN, t('cart.workOrder.invalid')),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { qty, workOrderNo } });
}

export function ChargeWorkOrderField({
  control,
  storeId,
}: {
  control: Control<ChargeValues>;
  storeId: string;
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'workOrderNo' });
  const lastWorkOrderNo = useLastWorkOrderStore((state) => state.workOrderNo);
  return (
    <WorkOrderField
      suggestedWorkOrderNo={lastWorkOrderNo}
      ref={ref}
      value={value}
      onChangeText={onChange}
      storeId={storeId}
      error={fieldState.error?.message}
    />
  );
}
