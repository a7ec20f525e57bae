import type { UseQueryResult } from '@tanstack/react-query';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { RecentWorkOrder, WorkOrderCheck } from '@/api/generated';
import { useRecentWorkOrdersQuery, useWorkOrderCheckQuery } from '@/api/work-orders';
import { Chip, ChipRow } from '@/components/ui/chip';
import { InlineMessage } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { joinParts } from '@/lib/text';

const CHECK_DELAY_MS = 500;
const TONE_BY_STATUS = { open: 'success', unchecked: 'muted', closed: 'danger', unknown: 'danger' } as const;

function CheckResult({ query }: { query: UseQueryResult<WorkOrderCheck> }) {
  const { t } = useTranslation();
  if (!query.isEnabled) return null;
  if (query.isFetching)
    return <InlineMessage tone="muted" icon="clock" message={t('cart.workOrder.checking')} />;
  if (!query.data || query.data.status === 'pending') {
    const retryAction = query.isPaused ? undefined : { label: t('common.retry'), onPress: query.refetch };
    return <InlineMessage tone="warning" message={t('cart.workOrder.pending')} action={retryAction} />;
  }
  const { status, description } = query.data;
  return (
    <InlineMessage
      tone={TONE_BY_STATUS[status]}
      message={joinParts(t(`cart.workOrder.${status}`), description)}
    />
  );
}

function useWorkOrderSuggestions(firstWorkOrderNo: string | null | undefined): RecentWorkOrder[] {
  const { data: workOrders = [] } = useRecentWorkOrdersQuery();
  if (!firstWorkOrderNo) return workOrders;
  const match = workOrders.find(({ workOrderNo }) => workOrderNo === firstWorkOrderNo);
  return [
    match ?? { workOrderNo: firstWorkOrderNo, description: null },
    ...workOrders.filter((workOrder) => workOrder !== match),
  ];
}

interface WorkOrderFieldProps {
  value: string;
  onChangeText: (workOrderNo: string) => void;
  /** The store whose site qualifies the number. */
  storeId: string | undefined;
  /** Offered before the recent work orders. */
  suggestedWorkOrderNo?: string | null;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Checks the number as it is typed, and offers the user's recent work orders while it is empty. */
export function WorkOrderField({
  value,
  onChangeText,
  storeId,
  suggestedWorkOrderNo,
  error,
  ref,
}: WorkOrderFieldProps) {
  const { t } = useTranslation();
  const workOrderNo = useDebouncedValue(value, CHECK_DELAY_MS);
  const checkQuery = useWorkOrderCheckQuery({ workOrderNo, deliveryStoreId: storeId });
  const recentWorkOrders = useWorkOrderSuggestions(suggestedWorkOrderNo);

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        icon="workOrder"
        label={t('cart.workOrder.label')}
        placeholder={t('cart.workOrder.placeholder')}
        value={value}
        onChangeText={(text) => onChangeText(text.trim())}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {value === workOrderNo && <CheckResult query={checkQuery} />}
      {value === '' && recentWorkOrders.length > 0 && (
        <ChipRow>
          {recentWorkOrders.map((workOrder) => (
            <Chip
              key={workOrder.workOrderNo}
              label={joinParts(workOrder.workOrderNo, workOrder.description)}
              onPress={() => onChangeText(workOrder.workOrderNo)}
              className="bg-fill"
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
