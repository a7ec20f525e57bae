import { useTranslation } from 'react-i18next';

import type { ReorderSource } from '@/api/favorites';
import { CartFillSheet } from '@/components/cart/cart-fill-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';

import { useReorder } from './use-reorder';

interface ReorderButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  source: ReorderSource;
}

export function ReorderButton({ source, ...buttonProps }: ReorderButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startReorder, isPending, cartFill } = useReorder(source);
  return (
    <>
      <Button
        {...buttonProps}
        icon="reorder"
        label={t('favorites.reorder')}
        disabled={!isOnline}
        isPending={isPending}
        onPress={startReorder}
      />
      <CartFillSheet cartFill={cartFill} />
    </>
  );
}
