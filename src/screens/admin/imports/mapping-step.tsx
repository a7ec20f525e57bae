import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportLayout, ImportResponse, ImportSheetRequest, StoreSummary } from '@/api/generated';
import { type ImportMutation, usePreviewImportMutation, useSelectSheetMutation } from '@/api/imports';
import { CatalogCurrencyField } from '@/components/catalog/catalog-currency';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { Button } from '@/components/ui/button';
import { ErrorNotice, InlineMessage, OfflineHint } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SelectField } from '@/components/ui/select-field';
import { UnsavedChangesPrompt } from '@/components/ui/unsaved-changes-prompt';
import { useIsOnline } from '@/hooks/use-is-online';
import { type ColumnMapping, findMissingKeyField, isStoreRequired } from '@/lib/import-mapping';
import { getImportError } from '@/lib/import-status';
import { useCurrentUser } from '@/stores/session-store';

import { ColumnList } from './column-list';
import { MissingFieldsNotice } from './missing-fields-notice';
import { StepScreen } from './step-screen';

function SheetField({
  layout,
  mutation,
}: {
  layout: ImportLayout;
  mutation: ImportMutation<ImportSheetRequest>;
}) {
  const { t } = useTranslation();
  const { mutate: selectSheet, isPending, error } = mutation;
  return (
    <>
      <SelectField
        icon="spreadsheet"
        label={t('imports.mapping.sheet')}
        options={layout.sheetNames.map((name) => ({ value: name, label: name }))}
        value={layout.sheetName}
        valueLabel={isPending ? t('imports.reading') : undefined}
        onChange={(sheetName) => selectSheet({ sheetName })}
      />
      <ErrorNotice error={error} />
    </>
  );
}

function StoreField({
  store,
  onChange,
}: {
  store: StoreSummary | null;
  onChange: (store: StoreSummary) => void;
}) {
  const { t } = useTranslation();
  const storeOptions = useStoreOptions(store?.id, onChange, 'scope');
  return (
    <SelectField
      {...storeOptions}
      icon="store"
      label={t('imports.mapping.store')}
      valueLabel={store?.name}
      emptyMessage={storeOptions.emptyMessage ?? t('imports.mapping.noStores')}
    />
  );
}

/** The first step: the sheet, the columns, and the store or catalog. A failed import also returns here. */
export function MappingStep({
  job,
  onPreviewStarted,
}: {
  job: ImportResponse;
  onPreviewStarted: () => void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { homeStore } = useCurrentUser();
  const sheetMutation = useSelectSheetMutation(job.id);
  const previewMutation = usePreviewImportMutation(job.id);
  const [editedMapping, setEditedMapping] = useState<ColumnMapping | null>(null);
  const [store, setStore] = useState<StoreSummary | null>(job.store ?? homeStore);
  const [currency, setCurrency] = useState(job.currency);

  const mapping = editedMapping ?? job.mapping;
  const needsStore = isStoreRequired(job, mapping);

  function getBlockingMessage(): string | null {
    const missingKeyField = findMissingKeyField(job, mapping);
    if (missingKeyField) return t('imports.mapping.keyMissing', { field: missingKeyField.label });
    return needsStore && !store ? t('errors.import_store_required') : null;
  }

  function startPreview(): void {
    const target = needsStore ? { storeId: store?.id } : { currency };
    previewMutation.mutate({ mapping, ...target }, { onSuccess: onPreviewStarted });
  }

  const blockingMessage = getBlockingMessage();
  const footer = (
    <>
      <OfflineHint />
      <ErrorNotice error={previewMutation.error} />
      {blockingMessage ? <InlineMessage tone="warning" message={blockingMessage} /> : null}
      <Button
        label={t('imports.mapping.submit')}
        isPending={previewMutation.isPending}
        disabled={!isOnline || sheetMutation.isPending || blockingMessage !== null}
        onPress={startPreview}
      />
    </>
  );

  return (
    <StepScreen job={job} step="mapping" footer={footer}>
      <ScreenScrollView>
        <ErrorNotice error={getImportError(job)} />
        {job.layout.sheetNames.length > 1 && <SheetField layout={job.layout} mutation={sheetMutation} />}
        {needsStore && <StoreField store={store} onChange={setStore} />}
        {!needsStore && job.kind === 'items' && (
          <CatalogCurrencyField value={currency} onChange={setCurrency} />
        )}
        <MissingFieldsNotice job={job} mapping={mapping} />
        <ColumnList job={job} mapping={mapping} onChange={setEditedMapping} />
      </ScreenScrollView>
      <UnsavedChangesPrompt hasUnsavedChanges={editedMapping !== null} />
    </StepScreen>
  );
}
