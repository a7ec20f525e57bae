import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { Card } from './card';

const FORM_FIELD_COUNT = 6;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Animates the placeholder shapes inside it, and announces that content is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={twMerge('h-3.5 rounded-xl bg-fill', className)} />;
}

export function CardListSkeleton({
  cardCount = 5,
  hasImage = false,
  hasIconTile = false,
}: {
  cardCount?: number;
  hasImage?: boolean;
  hasIconTile?: boolean;
}) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          {hasImage && <SkeletonBlock className="size-[72px]" />}
          {hasIconTile && <SkeletonBlock className="size-10" />}
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="w-11/12" />
            <SkeletonBlock className="w-1/2" />
            <SkeletonBlock className="h-4 w-1/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: FORM_FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5 pb-1">
          <SkeletonBlock className="w-1/4 bg-border" />
          <View className="h-[54px] justify-center rounded-control bg-surface px-4">
            <SkeletonBlock className="w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
