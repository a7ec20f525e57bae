import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityRow } from '@/components/stock/quantity-row';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Notice, OfflineHint } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { UnsavedChangesPrompt } from '@/components/ui/unsaved-changes-prompt';
import { useIsOnline } from '@/hooks/use-is-online';
import { translateStockError } from '@/lib/outbox-entries';

import { StockItemHeading } from './stock-item-heading';
import type { StockItem } from './stock-item-loader';

interface MovementFormScreenProps {
  title: string;
  stockItem: StockItem;
  qty: number;
  onQtyChange: (qty: number) => void;
  isDirty: boolean;
  /** The mutation that `onSubmit` starts. The screen closes when it succeeds. */
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  submitLabel: string;
  onSubmit: () => void;
  worksOffline?: boolean;
}

/** The frame of the use, return and transfer forms: the item, its quantity, further fields and the error. */
export function MovementFormScreen({
  title,
  stockItem,
  qty,
  onQtyChange,
  isDirty,
  mutation: { isPending, isSuccess, error },
  submitLabel,
  onSubmit,
  worksOffline,
  children,
}: PropsWithChildren<MovementFormScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  // An effect runs after the render that disables the prompt; a mutation callback would run before it.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={title}
      subtitle={stockItem.store.name}
      footer={
        <>
          {error && <Notice tone="danger" message={translateStockError(t, error)} />}
          <OfflineHint message={worksOffline ? t('stock.outbox.offlineHint') : undefined} />
          <Button
            label={submitLabel}
            disabled={!isOnline && !worksOffline}
            isPending={isPending || isSuccess}
            onPress={onSubmit}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Card>
          <StockItemHeading {...stockItem} />
          <Divider />
          <QuantityRow label={t('stock.qty')} name={stockItem.item.name} value={qty} onChange={onQtyChange} />
        </Card>
        {children}
      </ScreenScrollView>
      <UnsavedChangesPrompt hasUnsavedChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
