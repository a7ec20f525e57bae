import { useTranslation } from 'react-i18next';

import type { ItemResponse } from '@/api/generated';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { summarizeStock } from '@/lib/stock-summary';
import { joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { ExpandableDescription } from './expandable-description';

export function SummaryTab({ item }: { item: ItemResponse }) {
  const { t } = useTranslation();
  const stock = summarizeStock(t, item, useCurrentUser().homeStore?.id);

  return (
    <Card>
      {item.description !== '' && item.description !== item.name && (
        <>
          <ExpandableDescription description={item.description} />
          <Divider />
        </>
      )}
      <DetailRow label={t('item.availability')} value={stock.text} tone={stock.tone} />
      <DetailRow label={t('item.binLabel')} value={stock.bin} />
      <DetailRow label={t('catalog.category')} value={item.category} />
      <DetailRow label={t('catalog.itemType')} value={item.itemType} />
      <DetailRow
        label={t('item.manufacturer')}
        value={joinParts(item.manufacturer, item.manufacturerPartNo)}
      />
      <DetailRow label={t('item.supplier')} value={joinParts(item.supplier?.name, item.supplierPartNo)} />
    </Card>
  );
}
