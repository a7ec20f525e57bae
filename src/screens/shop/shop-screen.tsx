import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartPunchoutMutation } from '@/api/punchout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { translateError } from '@/lib/api-error';

import { ShopFrame } from './shop-frame';
import { ShopSession } from './shop-session';
import { ShopLoadFailure } from './shop-states';

/** Starts a punchout session with the supplier, then shows its shop. */
export function ShopScreen({ route }: StaticScreenProps<{ supplierId: string; supplierName?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supplierId, supplierName = t('punchout.shop.title') } = route.params;
  const { mutate: startPunchout, data: session, error } = useStartPunchoutMutation();
  const restartPunchout = () => startPunchout(supplierId);

  useEffect(() => startPunchout(supplierId), [startPunchout, supplierId]);

  if (session) {
    return (
      <ShopSession key={session.id} session={session} title={supplierName} onRestart={restartPunchout} />
    );
  }
  return (
    <ShopFrame
      title={supplierName}
      progress={0}
      isInterrupted={error !== null}
      onBack={navigation.goBack}
      onClose={navigation.goBack}
    >
      <ScreenScrollView>
        {error ? (
          <ShopLoadFailure message={translateError(t, error)} onRetry={restartPunchout} />
        ) : (
          <CardListSkeleton hasImage />
        )}
      </ScreenScrollView>
    </ShopFrame>
  );
}
