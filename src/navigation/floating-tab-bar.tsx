import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, GAP, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useTabBarVisibility } from '@/hooks/use-screen-scroll';

/** Each value is both the tab's icon name and its key under `common.tabs`. */
const TAB_KEYS = {
  Home: 'home',
  Catalog: 'catalog',
  Orders: 'orders',
  Stock: 'stock',
  Profile: 'profile',
} as const;

type TabName = keyof typeof TAB_KEYS;

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const label = t(`common.tabs.${TAB_KEYS[name]}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={twJoin(
          'h-[30px] items-center justify-center rounded-full',
          isNarrow ? 'w-10' : 'w-12',
          isSelected ? 'bg-accent' : 'bg-surface',
        )}
      >
        <Icon name={TAB_KEYS[name]} size={21} color={isSelected ? 'on-accent' : 'muted'} />
      </View>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={twJoin('text-xs', isNarrow && 'tracking-[-0.2px]', isSelected && 'text-content')}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isHidden = useTabBarVisibility((visibility) => visibility.isHidden);
  const width = useIsNarrowLayout() ? '95%' : '91%';
  const bottom = Math.max(insets.bottom, GAP);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isHidden ? TAB_BAR_HEIGHT + bottom + GAP : 0) }],
  }));

  useEffect(() => useTabBarVisibility.setState({ isHidden: false }), [state.index]);

  function selectTab({ key, name }: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', bottom, alignSelf: 'center', width, maxWidth: 440 }, slideStyle]}
    >
      <View
        role="tablist"
        style={[FLOATING_SHADOW, { height: TAB_BAR_HEIGHT }]}
        className="flex-row rounded-full border border-border bg-surface px-2"
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </Animated.View>
  );
}
