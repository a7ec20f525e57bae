import { useTranslation } from 'react-i18next';

import { useDeleteFavoriteMutation } from '@/api/favorites';
import type { FavoriteResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { RenameFavoriteSheet } from '@/components/favorites/favorite-name-sheets';
import { ReorderButton } from '@/components/favorites/reorder-button';
import { LinesSummary } from '@/components/orders/lines-summary';
import { Card, Divider } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SplitRow } from '@/components/ui/detail-row';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

function FavoriteMenu({ favorite }: { favorite: FavoriteResponse }) {
  const { t } = useTranslation();
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deleteMutation = useDeleteFavoriteMutation(favorite.id);

  function deleteFavorite(): void {
    deleteMutation
      .mutateAsync()
      .then(() => presentToast({ message: t('favorites.deleted') }), presentErrorToast)
      .finally(deleteSheet.close);
  }

  return (
    <>
      <OverflowMenu
        title={favorite.name}
        actions={[
          { label: t('favorites.rename'), icon: 'edit', tint: 'blue', onPress: renameSheet.open },
          { label: t('common.delete'), icon: 'delete', tint: 'rose', onPress: deleteSheet.open },
        ]}
      />
      <RenameFavoriteSheet sheet={renameSheet} favorite={favorite} />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('favorites.deleteTitle', { name: favorite.name })}
        description={t('favorites.deleteDescription')}
        confirmLabel={t('favorites.delete')}
        isDestructive
        isPending={deleteMutation.isPending}
        onConfirm={deleteFavorite}
      />
    </>
  );
}

export function FavoriteCard({ favorite }: { favorite: FavoriteResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { name, lineCount } = favorite;

  return (
    <Card role="group" aria-label={name}>
      <ItemHeading
        name={name}
        thumbnailUrl={favorite.thumbnailUrl}
        caption={t('punchout.lineCount', { count: lineCount })}
        trailing={<FavoriteMenu favorite={favorite} />}
      />
      <LinesSummary firstDescription={favorite.firstLineDescription} lineCount={lineCount} />
      <Divider />
      <SplitRow>
        {/* The total takes the spare width, so the button grows only when it wraps to its own row. */}
        <Text variant="amount" className="grow-[100]">
          {formatMoney(favorite.total, favorite.currency)}
        </Text>
        <ReorderButton source={{ favoriteId: favorite.id }} className="min-h-12 grow" />
      </SplitRow>
    </Card>
  );
}
