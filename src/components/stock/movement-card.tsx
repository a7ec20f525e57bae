import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { StockMovementResponse } from '@/api/generated';
import { useReverseMovementMutation } from '@/api/stock';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { LinkButton } from '@/components/ui/link-button';
import { InlineMessage } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Text } from '@/components/ui/text';
import { MOVEMENT_TILES } from '@/constants/movement-tiles';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeMovement, describeMovementFlag, formatQtyDelta } from '@/lib/movement-text';
import { joinParts } from '@/lib/text';
import { presentToast } from '@/stores/active-toast';

function UndoButton({ movement }: { movement: StockMovementResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const reverseMutation = useReverseMovementMutation(movement.id);
  const summary = joinParts(
    describeMovement(t, movement),
    formatQtyDelta(movement.qtyDelta),
    movement.item.name,
  );
  const commonReasons = [
    t('stock.undo.reasons.qty'),
    t('stock.undo.reasons.item'),
    ...(movement.workOrderNo ? [t('stock.undo.reasons.workOrder')] : []),
    t('stock.undo.reasons.duplicate'),
  ];

  function handleSuccess(): void {
    sheet.close();
    presentToast({ message: t('stock.undo.done') });
  }

  return (
    <>
      {movement.canReverse && (
        <Chip
          label={t('common.undo')}
          accessibilityLabel={`${t('common.undo')}: ${summary}`}
          onPress={sheet.open}
          className="bg-fill"
        />
      )}
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('stock.undo.title')}
        description={summary}
        suggestions={commonReasons}
        confirmLabel={t('stock.undo.confirm')}
        cancelLabel={t('stock.keep')}
        isPending={reverseMutation.isPending}
        error={reverseMutation.error}
        onSubmit={(body) => reverseMutation.mutate(body, { onSuccess: handleSuccess })}
      />
    </>
  );
}

interface MovementCardProps {
  movement: StockMovementResponse;
  /** The store's business unit, in which the work order number is unique. */
  businessUnitId: string | undefined;
  /** False in one item's history, where the kind of movement is the title. */
  showsItemName: boolean;
}

function MovementLinks({
  movement: { order, workOrderNo },
  businessUnitId,
}: Omit<MovementCardProps, 'showsItemName'>) {
  const navigation = useNavigation();
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-8 gap-y-1">
      {workOrderNo ? (
        <LinkButton
          label={workOrderNo}
          onPress={() => navigation.navigate('WorkOrder', { workOrderNo, businessUnitId })}
        />
      ) : null}
      {order && (
        <LinkButton
          label={order.refOrderNo}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      )}
    </View>
  );
}

export function MovementCard({ movement, businessUnitId, showsItemName }: MovementCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const { isReversed, qtyDelta } = movement;
  const description = describeMovement(t, movement);
  const caption = joinParts(showsItemName && description, movement.reason);
  const flag = describeMovementFlag(t, movement);
  const reversedClasses = twJoin(isReversed && 'text-muted line-through');

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row gap-3">
        <IconTile {...MOVEMENT_TILES[movement.kind]} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-3">
            <Text variant="strong" numberOfLines={2} className={twJoin('flex-1', reversedClasses)}>
              {showsItemName ? movement.item.name : description}
            </Text>
            <Text variant="amount" tone={qtyDelta > 0 ? 'success' : 'content'} className={reversedClasses}>
              {formatQtyDelta(qtyDelta)}
            </Text>
          </View>
          <View className="flex-row items-end gap-2">
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
                {caption ? (
                  <Text variant="caption" tone="content">
                    {caption}
                  </Text>
                ) : null}
                <MovementLinks movement={movement} businessUnitId={businessUnitId} />
              </View>
              <View className="flex-row flex-wrap gap-x-2">
                <Text variant="caption">{movement.user.fullName}</Text>
                <Text variant="caption">{formatDayAndTime(movement.occurredAt)}</Text>
              </View>
            </View>
            {isReversed && <Text variant="label">{t('stock.movements.reversal')}</Text>}
            <UndoButton movement={movement} />
          </View>
        </View>
      </View>
      {flag ? <InlineMessage tone="warning" message={flag} /> : null}
    </Card>
  );
}
