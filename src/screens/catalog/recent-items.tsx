import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecentItemsQuery } from '@/api/items';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Card } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { SectionTitle } from '@/components/ui/section-title';

/** The parts that the user ordered last, followed by the title of the full list. */
export function RecentItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items = [] } = useRecentItemsQuery();
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('catalog.recent')} />
      <ChipRow>
        {items.map(({ id, name, sku, thumbnailUrl }) => (
          <Card
            key={id}
            onPress={() => navigation.navigate('Item', { itemId: id })}
            className="w-64 justify-center p-3"
          >
            <ItemHeading name={name} thumbnailUrl={thumbnailUrl} caption={sku} />
          </Card>
        ))}
      </ChipRow>
      <SectionTitle title={t('catalog.allParts')} />
    </>
  );
}
