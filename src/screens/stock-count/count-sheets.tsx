/** The steps of counting a part: scan it or pick it from a list, then enter its quantity. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api/generated';
import { ScannerSheet } from '@/components/scanner/scanner-sheet';
import { type Disclosure, useDisclosure } from '@/hooks/use-disclosure';
import type { CountEntry } from '@/lib/outbox-entries';

import { CountEntrySheet } from './count-entry-sheet';

export interface CountSheetsState {
  scanner: Disclosure;
  entrySheet: Disclosure;
  item: CountEntry['item'] | null;
  countItem: (item: CountEntry['item']) => void;
}

export function useCountSheets(): CountSheetsState {
  const scanner = useDisclosure();
  const entrySheet = useDisclosure();
  const [item, setItem] = useState<CountEntry['item'] | null>(null);

  function countItem(selectedItem: CountEntry['item']): void {
    setItem(selectedItem);
    entrySheet.open();
  }

  return { scanner, entrySheet, item, countItem };
}

interface CountSheetsProps {
  sheets: CountSheetsState;
  store: StoreSummary;
  countId: string | null;
}

export function CountSheets({
  sheets: { scanner, entrySheet, item, countItem },
  store,
  countId,
}: CountSheetsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        title={t('stock.count.scanTitle')}
        storeId={store.id}
        onItem={countItem}
      />
      <CountEntrySheet
        isOpen={entrySheet.isOpen}
        onClose={entrySheet.close}
        store={store}
        item={item}
        countId={countId}
      />
    </>
  );
}
