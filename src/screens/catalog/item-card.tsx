import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { SourcedItem } from '@/api/generated';
import { ItemPrice } from '@/components/catalog/item-price';
import { ThumbnailLayout } from '@/components/catalog/thumbnail-layout';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { MAX_QTY } from '@/constants/limits';
import { countUnits } from '@/lib/cart-lines';
import { summarizeStock } from '@/lib/stock-summary';
import { removeCartLine, setItemQty, useItemCartLine } from '@/stores/cart-store';

function CartControl({ item }: { item: SourcedItem }) {
  const { t } = useTranslation();
  const line = useItemCartLine(item.id);

  function addItem(): void {
    void Haptics.selectionAsync();
    setItemQty(item, 1);
  }

  if (!line)
    return (
      <IconButton
        variant="accent"
        icon="plus"
        label={t('catalog.addItem', { name: item.name })}
        onPress={addItem}
      />
    );
  return (
    <QuantityStepper
      name={item.name}
      value={countUnits(line)}
      step={line.packSize}
      max={MAX_QTY * line.packSize}
      onChange={(unitQty) => setItemQty(item, unitQty)}
      onRemove={() => removeCartLine(line.id)}
    />
  );
}

export function ItemCard({ item, stockStoreId }: { item: SourcedItem; stockStoreId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stock = summarizeStock(t, item, stockStoreId);
  const openItem = () => navigation.navigate('Item', { itemId: item.id });

  const heading = (
    <Pressable role="button" aria-label={item.name} onPress={openItem} className="active:opacity-70">
      <Text variant="strong" numberOfLines={2}>
        {item.name}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="caption" numberOfLines={1} className="shrink">
          {item.sku}
        </Text>
        {stock.bin ? <Text variant="caption">{t('item.bin', { bin: stock.bin })}</Text> : null}
      </View>
    </Pressable>
  );

  // The whole card is a touch target. Screen readers get the name as the button, apart from the cart control.
  return (
    <Pressable accessible={false} focusable={false} onPress={openItem} className="active:opacity-70">
      <Card className="p-3">
        <ThumbnailLayout thumbnailUrl={item.thumbnailUrl} thumbnailSize={72} heading={heading}>
          <View className="flex-row flex-wrap items-end justify-end gap-x-2 gap-y-1">
            <View className="min-w-28 flex-1 self-start">
              <ItemPrice item={item} />
              <Text variant="label" tone={stock.tone}>
                {stock.text}
              </Text>
            </View>
            <CartControl item={item} />
          </View>
        </ThumbnailLayout>
      </Card>
    </Pressable>
  );
}
