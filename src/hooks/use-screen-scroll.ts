import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { GAP, GUTTER, TAB_BAR_HEIGHT } from '@/constants/layout';

const DIRECTION_THRESHOLD = 12;

export const useTabBarVisibility = create(() => ({ isHidden: false }));

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

interface ScreenScrollProps {
  contentContainerStyle: ViewStyle;
  scrollEventThrottle: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Props for a screen's scroll container: gutters, bottom clearance, and hiding the tab bar on scroll. */
export function useScreenScroll(): ScreenScrollProps {
  const isTabScreen = useIsTabScreen();
  const insets = useSafeAreaInsets();
  const previousOffset = useRef(0);

  function updateTabBarVisibility({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const distance = offset - previousOffset.current;
    if (!isTabScreen || Math.abs(distance) < DIRECTION_THRESHOLD) return;

    const remainingDistance = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    const isNearEdge = Math.min(offset, remainingDistance) < TAB_BAR_HEIGHT;
    useTabBarVisibility.setState({ isHidden: distance > 0 && !isNearEdge });
    previousOffset.current = offset;
  }

  const tabBarClearance = isTabScreen ? TAB_BAR_HEIGHT + GAP : 0;
  return {
    contentContainerStyle: {
      paddingLeft: GUTTER,
      paddingRight: GUTTER,
      paddingBottom: insets.bottom + GUTTER + tabBarClearance,
    },
    scrollEventThrottle: 32,
    onScroll: updateTabBarVisibility,
  };
}
