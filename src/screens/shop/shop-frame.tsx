import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

const MIN_VISIBLE_PROGRESS = 0.1;

interface ShopFrameProps {
  title: string;
  /** From 0 to 1. The bar is hidden at 1. */
  progress: number;
  /** Whether an error or the end of the session replaces the shop, which hides the checkout hint. */
  isInterrupted: boolean;
  onBack: () => void;
  onClose: () => void;
}

export function ShopFrame({
  title,
  progress,
  isInterrupted,
  onBack,
  onClose,
  children,
}: PropsWithChildren<ShopFrameProps>) {
  const { t } = useTranslation();
  const titleBar = (
    <View className="min-h-[50px] flex-row items-center gap-2">
      <IconButton icon="chevronLeft" label={t('common.back')} onPress={onBack} />
      <View className="flex-1 items-center">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {!isInterrupted && (
          <Text variant="caption" numberOfLines={2} className="text-center">
            {t('punchout.shop.hint')}
          </Text>
        )}
      </View>
      <IconButton icon="close" label={t('punchout.shop.close')} onPress={onClose} />
      {!isInterrupted && progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          className="absolute -inset-x-5 -bottom-3"
        >
          <ProgressBar
            value={Math.max(progress, MIN_VISIBLE_PROGRESS)}
            max={1}
            color="accent-strong"
            className="h-1 rounded-none"
          />
        </View>
      )}
    </View>
  );
  return <Screen titleBar={titleBar}>{children}</Screen>;
}
