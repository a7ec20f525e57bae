import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PunchoutStartResponse } from '@/api/generated';
import { invalidatePunchoutQueries, usePunchoutQuery } from '@/api/punchout';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { translateError } from '@/lib/api-error';
import { useServices } from '@/providers/services-context';
import type { WebViewHandle } from '@/services/web-view';

import { ShopFrame } from './shop-frame';
import { ShopInterruptionState } from './shop-states';
import { useShopState } from './use-shop-state';

interface ShopSessionProps {
  session: PunchoutStartResponse;
  title: string;
  onRestart: () => void;
}

/** The supplier's shop, which the review screen replaces when the cart returns. */
export function ShopSession({ session, title, onRestart }: ShopSessionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const closeSheet = useDisclosure();
  const { data: punchout, error, refetch } = usePunchoutQuery(session.id);
  const shop = useShopState(punchout, webViewRef);
  const isCartReturned = punchout?.status === 'returned';
  const hasSessionEnded = shop.interruption === 'empty' || shop.interruption === 'expired';
  const isPageVisible = shop.interruption === null;

  useEffect(() => {
    if (isCartReturned)
      navigation.dispatch(StackActions.replace('PunchoutReview', { punchoutId: session.id }));
  }, [isCartReturned, navigation, session.id]);

  function closeShop(): void {
    void invalidatePunchoutQueries();
    navigation.goBack();
  }

  const requestClose = hasSessionEnded ? closeShop : closeSheet.open;
  const goBack = shop.canGoBack ? shop.openPreviousPage : requestClose;
  useAndroidBackButton(goBack);

  return (
    <ShopFrame
      title={title}
      progress={shop.progress}
      isInterrupted={!isPageVisible}
      onBack={goBack}
      onClose={requestClose}
    >
      {error && isPageVisible && (
        <View className="px-5 pb-3">
          <Notice
            tone="danger"
            message={translateError(t, error)}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        </View>
      )}
      {/* The iOS web view avoids the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        keyboardVerticalOffset={insets.top}
        style={{ flex: 1 }}
      >
        <View aria-hidden={!isPageVisible} className="flex-1" style={{ paddingBottom: insets.bottom }}>
          <WebView
            key={shop.webViewKey}
            ref={webViewRef}
            url={session.startUrl}
            label={t('punchout.shop.title')}
            {...shop.webViewHandlers}
          />
        </View>
        {!isPageVisible && (
          <View className="absolute inset-0 bg-background">
            <ScreenScrollView>
              <ShopInterruptionState shop={shop} errorCode={punchout?.errorCode} onRestart={onRestart} />
            </ScreenScrollView>
          </View>
        )}
      </KeyboardAvoidingView>
      <ConfirmSheet
        isOpen={closeSheet.isOpen}
        onClose={closeSheet.close}
        title={t('punchout.shop.leaveTitle')}
        description={t('punchout.shop.leaveDescription')}
        cancelLabel={t('punchout.shop.stay')}
        confirmLabel={t('punchout.shop.leave')}
        isDestructive
        onConfirm={closeShop}
      />
    </ShopFrame>
  );
}
