import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MOVEMENT_TILES } from '@/constants/movement-tiles';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { ApiError, hasErrorCode } from '@/lib/api-error';
import {
  canRetryAsSpotCount,
  describeEntry,
  type OutboxEntry,
  translateStockError,
} from '@/lib/outbox-entries';
import { joinParts } from '@/lib/text';
import { replaceOutboxEntry } from '@/stores/stock-outbox-store';

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  onCorrect: () => void;
  onCount: () => void;
  onDiscard: () => void;
}

export function OutboxEntryCard({ entry, onCorrect, onCount, onDiscard }: OutboxEntryCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const { title, detail } = describeEntry(t, entry);
  const error =
    entry.refusal &&
    new ApiError(entry.refusal.code, `entry.id=${entry.id} was refused`, entry.refusal.details);

  function getRecoveryAction(): ButtonProps {
    if (entry.kind === 'issue') return { label: t('stock.outbox.fix'), onPress: onCorrect };
    if (entry.kind === 'count' && canRetryAsSpotCount(error)) {
      return {
        label: t('stock.count.postAlone'),
        onPress: () => replaceOutboxEntry({ ...entry, countId: null, refusal: undefined }),
      };
    }
    return {
      label: t('stock.outbox.resend'),
      onPress: () => replaceOutboxEntry({ ...entry, refusal: undefined }),
    };
  }

  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...MOVEMENT_TILES[entry.kind === 'issue' ? 'issue' : 'count']} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="content">
            {detail}
          </Text>
          <Text variant="caption">{joinParts(entry.store.name, formatDayAndTime(entry.occurredAt))}</Text>
        </View>
        {!error && (
          <IconButton
            variant="fill"
            icon="delete"
            label={`${t('stock.discard')}: ${title}`}
            onPress={onDiscard}
          />
        )}
      </View>
      {error && (
        <>
          <Notice tone="danger" message={translateStockError(t, error)} />
          {hasErrorCode(error, 'insufficient_stock') && (
            <Button variant="secondary" icon="count" label={t('stock.outbox.countItem')} onPress={onCount} />
          )}
          <ButtonRow>
            <Button
              variant="dangerSecondary"
              label={t('stock.discard')}
              onPress={onDiscard}
              className="grow"
            />
            <Button {...getRecoveryAction()} className="grow" />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
