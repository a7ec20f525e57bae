import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, use, useRef } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useScreenScroll } from '@/hooks/use-screen-scroll';

import { FooterHeightContext } from './screen';

// Leaves room for a field's error message between the caret and the footer.
const FIELD_CLEARANCE = 56;

/** The distance to keep between the focused field and the keyboard, on which a Screen's footer sits. */
export function useKeyboardClearance(): number {
  return use(FooterHeightContext) + FIELD_CLEARANCE;
}

/** A Screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollProps = useScreenScroll();
  const refreshProps = usePullToRefresh(onRefresh);
  const keyboardClearance = useKeyboardClearance();
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      style={{ flex: 1 }}
      {...scrollProps}
    >
      <View className="gap-3">{children}</View>
    </KeyboardAwareScrollView>
  );
}
