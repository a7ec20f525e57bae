import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourcedItem } from '@/api/generated';
import { useAttachItemCodeMutation } from '@/api/item-codes';
import { useItemQuery } from '@/api/items';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Button } from '@/components/ui/button';
import { ErrorNotice, InlineMessage, Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';

import { ItemMatches } from './item-matches';

interface AttachmentProps {
  code: string;
  onAttached: (item: SourcedItem) => void;
}

function AttachmentConfirmation({ item, code, onAttached }: AttachmentProps & { item: SourcedItem }) {
  const { t } = useTranslation();
  const itemQuery = useItemQuery(item.id);
  const attachMutation = useAttachItemCodeMutation(item.id);
  const barcode = itemQuery.data?.barcode;

  return (
    <>
      <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={item.sku} />
      {barcode ? <Notice tone="warning" message={t('scanner.attach.replaces', { barcode })} /> : null}
      <ErrorNotice error={attachMutation.error ?? itemQuery.error} />
      <Button
        label={t(barcode ? 'scanner.attach.replace' : 'scanner.attach.confirm')}
        disabled={!itemQuery.data}
        isPending={attachMutation.isPending || itemQuery.isFetching}
        onPress={() => attachMutation.mutate(code, { onSuccess: onAttached })}
      />
    </>
  );
}

/** Lets an administrator make an unknown `code` the barcode of an item. */
export function CodeAttachmentForm({
  code,
  onAttached,
  onCancel,
}: AttachmentProps & { onCancel: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [item, setItem] = useState<SourcedItem | null>(null);

  return (
    <>
      <Notice tone="muted" icon="scan" message={t('scanner.attach.prompt', { code })} />
      {item ? (
        <AttachmentConfirmation item={item} code={code} onAttached={onAttached} />
      ) : (
        <>
          <SearchField
            autoFocus
            placeholder={t('catalog.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {searchText !== '' && (
            <ItemMatches
              searchText={searchText}
              emptyState={<InlineMessage tone="muted" message={t('scanner.attach.noMatches')} />}
              onSelect={setItem}
            />
          )}
        </>
      )}
      <Button variant="secondary" label={t('common.back')} onPress={item ? () => setItem(null) : onCancel} />
    </>
  );
}
