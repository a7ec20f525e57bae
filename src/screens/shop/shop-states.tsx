import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useIsOnline } from '@/hooks/use-is-online';

import type { ShopState } from './use-shop-state';

const REFUSAL_CODES = [
  'supplier_cart_too_large',
  'supplier_cart_currency',
  'supplier_cart_mismatch',
  'punchout_expired',
] as const;

export function ShopLoadFailure({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'warning' : 'offline'}
      title={t('punchout.shop.loadFailed')}
      message={isOnline ? message : t('common.needsConnection')}
      action={{ label: t('common.retry'), icon: 'refresh', disabled: !isOnline, onPress: onRetry }}
    />
  );
}

interface ShopInterruptionStateProps {
  shop: ShopState;
  /** The server's reason for refusing the cart. */
  errorCode: string | null | undefined;
  /** Starts a new punchout session. */
  onRestart: () => void;
}

export function ShopInterruptionState({ shop, errorCode, onRestart }: ShopInterruptionStateProps) {
  const { t } = useTranslation();
  const { interruption } = shop;
  const restartAction = { label: t('punchout.shop.restart'), icon: 'supplier', onPress: onRestart } as const;

  if (interruption === 'loadFailed') {
    return <ShopLoadFailure message={t('punchout.shop.loadFailedHint')} onRetry={shop.reloadPage} />;
  }
  if (interruption === 'empty' || interruption === 'expired') {
    return (
      <EmptyState
        icon={interruption === 'empty' ? 'cart' : 'clock'}
        title={t(`punchout.shop.${interruption}`)}
        message={t(`punchout.shop.${interruption}Hint`)}
        action={restartAction}
      />
    );
  }

  const refusalCode =
    interruption === 'tooLarge'
      ? 'supplier_cart_too_large'
      : REFUSAL_CODES.find((code) => code === errorCode);
  const needsNewSession = refusalCode === 'supplier_cart_mismatch' || refusalCode === 'punchout_expired';
  return (
    <EmptyState
      icon="warning"
      title={t('punchout.shop.refused')}
      message={t(`errors.${refusalCode ?? 'supplier_document_malformed'}`)}
      action={
        needsNewSession ? restartAction : { label: t('punchout.shop.resume'), onPress: shop.openStartPage }
      }
    />
  );
}
