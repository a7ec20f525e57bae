import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { Text } from '@/components/ui/text';
import { type Disclosure, useDisclosure } from '@/hooks/use-disclosure';
import { describeEntry, type OutboxEntry } from '@/lib/outbox-entries';
import { joinParts } from '@/lib/text';
import { CountEntrySheet } from '@/screens/stock-count/count-entry-sheet';
import { removeOutboxEntries, useOutboxEntries } from '@/stores/stock-outbox-store';

import { IssueCorrectionSheet } from './issue-correction-sheet';
import { OutboxEntryCard } from './outbox-entry-card';

function DiscardEntrySheet({ entry, sheet }: { entry: OutboxEntry; sheet: Disclosure }) {
  const { t } = useTranslation();
  const { title, detail } = describeEntry(t, entry);

  function discardEntry(): void {
    removeOutboxEntries(({ id }) => id === entry.id);
    sheet.close();
  }

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('stock.outbox.discardTitle')}
      description={joinParts(title, detail)}
      cancelLabel={t('stock.keep')}
      confirmLabel={t('stock.discard')}
      isDestructive
      onConfirm={discardEntry}
    >
      <Text>{t(entry.refusal ? 'stock.outbox.discardRefusedHint' : 'stock.outbox.discardQueuedHint')}</Text>
    </ConfirmSheet>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  const correctionSheet = useDisclosure();
  const countSheet = useDisclosure();
  const discardSheet = useDisclosure();
  const [selectedEntry, setSelectedEntry] = useState<OutboxEntry | null>(null);
  const refusedEntries = entries.filter((entry) => entry.refusal);
  const queuedEntries = entries.filter((entry) => !entry.refusal).reverse();

  function openSheet(sheet: Disclosure, entry: OutboxEntry): void {
    setSelectedEntry(entry);
    sheet.open();
  }

  return (
    <Screen title={t('stock.outbox.title')}>
      <ScreenList
        items={[...refusedEntries, ...queuedEntries]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <OutboxEntryCard
            entry={entry}
            onCorrect={() => openSheet(correctionSheet, entry)}
            onCount={() => openSheet(countSheet, entry)}
            onDiscard={() => openSheet(discardSheet, entry)}
          />
        )}
        header={
          queuedEntries.length > 0 && <Notice tone="muted" icon="offline" message={t('stock.outbox.hint')} />
        }
        footer={
          entries.length === 0 && (
            <EmptyState
              icon="checkAll"
              title={t('stock.outbox.empty')}
              message={t('stock.outbox.emptyHint')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )
        }
      />
      {selectedEntry && <DiscardEntrySheet entry={selectedEntry} sheet={discardSheet} />}
      {selectedEntry?.kind === 'issue' && (
        <>
          <IssueCorrectionSheet
            entry={selectedEntry}
            isOpen={correctionSheet.isOpen}
            onClose={correctionSheet.close}
          />
          <CountEntrySheet
            isOpen={countSheet.isOpen}
            onClose={countSheet.close}
            store={selectedEntry.store}
            item={selectedEntry.item}
            countId={null}
          />
        </>
      )}
    </Screen>
  );
}
