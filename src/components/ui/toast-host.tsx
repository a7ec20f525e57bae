import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, GUTTER } from '@/constants/layout';
import { dismissToast, useActiveToast } from '@/stores/active-toast';

import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const TITLE_BAR_HEIGHT = 64;
const TONE_ICONS = { success: 'checkCircle', info: 'info', error: 'error' } as const;

/** Shows the active toast below the title bar, where it covers neither navigation nor the main action. */
export function ToastHost() {
  const toast = useActiveToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // A phone's screen reader does not announce role="status".
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      pointerEvents={action ? 'box-none' : 'none'}
      style={{ position: 'absolute', top: insets.top + TITLE_BAR_HEIGHT, left: GUTTER, right: GUTTER }}
    >
      <View
        role="status"
        style={FLOATING_SHADOW}
        className="min-h-[54px] w-full max-w-lg flex-row items-center gap-3 self-center rounded-control bg-banner px-4 py-2.5"
      >
        <Icon name={TONE_ICONS[tone]} color={tone === 'error' ? 'white' : 'accent'} />
        <Text variant="strong" className="flex-1 text-white">
          {message}
        </Text>
        {action && (
          <Pressable role="button" hitSlop={15} onPress={runAction} className="active:opacity-60">
            <Text variant="strong" className="text-accent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
