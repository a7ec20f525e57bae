import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { WorkOrderResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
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
          <Pressable
            key={item.id}
            role="button"
            onPress={() => openReturnForm(item.id)}
            className="active:opacity-60"
          >
            <ItemHeading
              name={item.name}
              thumbnailUrl={item.thumbnailUrl}
              caption={t('workOrder.return.maxQty', { qty })}
              trailing={<Icon name="chevronRight" size={18} color="muted" />}
            />
          </Pressable>
        ))}
      </Sheet>
    </>
  );
}
