import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplenishmentReview } from '@/api/generated';
import type { ReplenishmentMutation } from '@/api/replenishment';
import { StoreScreen } from '@/components/stores/store-screen';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { type QueryState, StaleDataBanner } from '@/components/ui/query-states';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesPrompt } from '@/components/ui/unsaved-changes-prompt';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { createPlanLine, createReplenishmentRequest, type PlanEdit } from '@/lib/replenishment-plan';
import { joinParts } from '@/lib/text';

import { NothingDueState } from './nothing-due-state';
import { PlanLineCard } from './plan-line-card';
import { ReplenishmentFooter } from './replenishment-footer';

interface ReplenishmentFormProps {
  storeId: string;
  review: ReplenishmentReview;
  query: QueryState;
  mutation: ReplenishmentMutation;
}

export function ReplenishmentForm({ storeId, review, query, mutation }: ReplenishmentFormProps) {
  const { t } = useTranslation();
  const [editsByItemId, setEditsByItemId] = useState<Record<string, PlanEdit>>({});
  const [note, setNote] = useState('');
  const { suggestions, canOrder, itemCount, currency } = review;

  const lines = suggestions.map((suggestion) =>
    createPlanLine(suggestion, canOrder, editsByItemId[suggestion.stock.itemId]),
  );
  const request = createReplenishmentRequest(lines, note);

  const editLine = useCallback((itemId: string, edit: PlanEdit) => {
    setEditsByItemId((edits) => ({ ...edits, [itemId]: { ...edits[itemId], ...edit } }));
  }, []);

  if (lines.length === 0) {
    return (
      <StoreScreen storeId={storeId} title={t('replenishment.title')}>
        <ScreenScrollView onRefresh={query.refetch}>
          <StaleDataBanner query={query} />
          <ErrorNotice error={mutation.error} />
          <NothingDueState />
        </ScreenScrollView>
      </StoreScreen>
    );
  }

  const footer = (
    <ReplenishmentFooter
      request={request}
      currency={currency}
      error={mutation.error}
      isPending={mutation.isPending}
      onSubmit={() => mutation.mutate({ lines, note })}
    />
  );

  const header = (
    <>
      <StaleDataBanner query={query} />
      {!canOrder && <Notice tone="muted" message={t('replenishment.transfersOnly')} />}
      {itemCount > lines.length && (
        <Notice tone="muted" message={t('replenishment.truncated', { lineCount: lines.length })} />
      )}
      <Text variant="caption">
        {joinParts(t('replenishment.dueCount', { count: itemCount }), t('replenishment.sortOrder'))}
      </Text>
    </>
  );

  const noteField = request.purchases.length > 0 && (
    <TextField
      label={t('replenishment.note')}
      value={note}
      onChangeText={setNote}
      multiline
      maxLength={MAX_NOTE_LENGTH}
    />
  );

  return (
    <StoreScreen storeId={storeId} title={t('replenishment.title')} footer={footer}>
      <ScreenList
        items={lines}
        getKey={(line) => line.suggestion.stock.itemId}
        renderItem={(line) => <PlanLineCard {...line} canOrder={canOrder} onEdit={editLine} />}
        header={header}
        footer={noteField}
        onRefresh={query.refetch}
      />
      <UnsavedChangesPrompt hasUnsavedChanges={note !== '' || Object.keys(editsByItemId).length > 0} />
    </StoreScreen>
  );
}
