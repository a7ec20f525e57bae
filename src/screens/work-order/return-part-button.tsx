import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { WorkOrderResponse } from '@/api/generated';
import { ItemOption } from '@/components/stock/item-option';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';

/** Lists the work order's returnable items, and opens the return form for the chosen one. */
export function ReturnPartButton({ workOrder }: { workOrder: WorkOrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();

  function openReturnForm(itemId: string): void {
    sheet.close();
    navigation.navigate('StockReturn', { itemId, workOrderNo: workOrder.workOrderNo });
  }

  return (
    <>
      <Button variant="secondary" icon="reorder" label={t('workOrder.return.open')} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('workOrder.return.title')}>
        {workOrder.returnableItems.map(({ item, qty }) => (
          <ItemOption
            key={item.id}
            item={item}
            caption={t('workOrder.return.maxQty', { qty })}
            onPress={() => openReturnForm(item.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
