import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api/generated';
import {
  createItemExportRequests,
  createOrderLineExportRequests,
  createStockExportRequests,
} from '@/api/spreadsheets';
import { CatalogCurrencyField } from '@/components/catalog/catalog-currency';
import { DownloadRow } from '@/components/documents/download-row';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { RowGroup } from '@/components/ui/card';
import { ANY_DATE, DateRangeFields, isRangeReversed } from '@/components/ui/date-filter';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SelectField } from '@/components/ui/select-field';
import { useCurrentUser, useIsAdmin } from '@/stores/session-store';

function ItemExportRow() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [currency, setCurrency] = useState(useCurrentUser().businessUnit.currency);
  return (
    <DownloadRow
      icon="package"
      tint="blue"
      label={t('imports.kinds.items.label')}
      description={t('dataExport.itemsDescription')}
      requests={createItemExportRequests(currency)}
    >
      {isAdmin && <CatalogCurrencyField value={currency} onChange={setCurrency} />}
    </DownloadRow>
  );
}

function StockExportRow() {
  const { t } = useTranslation();
  const [store, setStore] = useState<StoreSummary | null>(null);
  const storeOptions = useStoreOptions(store?.id, setStore, 'scope');
  return (
    <DownloadRow
      icon="stock"
      tint="green"
      label={t('imports.kinds.stock.label')}
      description={t('dataExport.stockDescription')}
      requests={createStockExportRequests(store?.id)}
    >
      <SelectField
        {...storeOptions}
        label={t('catalog.store')}
        labelAccessory={store && <LinkButton label={t('common.clear')} onPress={() => setStore(null)} />}
        valueLabel={store?.name ?? t('dataExport.allStores')}
      />
    </DownloadRow>
  );
}

function OrderLineExportRow() {
  const { t } = useTranslation();
  const [range, setRange] = useState(ANY_DATE);
  return (
    <DownloadRow
      icon="orders"
      tint="orange"
      label={t('dataExport.orderLines')}
      description={t('dataExport.orderLinesDescription')}
      requests={isRangeReversed(range) ? {} : createOrderLineExportRequests(range.dateFrom, range.dateTo)}
    >
      <DateRangeFields range={range} onChange={setRange} />
    </DownloadRow>
  );
}

export function ExportsScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  return (
    <Screen title={t('dataExport.title')}>
      <ScreenScrollView>
        <RowGroup>
          <ItemExportRow />
          <StockExportRow />
          <OrderLineExportRow />
        </RowGroup>
        {isAdmin && <Notice tone="muted" icon="hint" message={t('dataExport.bulkEditHint')} />}
      </ScreenScrollView>
    </Screen>
  );
}
