import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

function CountCardSkeleton() {
  return (
    <Card className="flex-1 gap-2">
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-7 w-8" />
        <SkeletonBlock className="size-11" />
      </View>
      <SkeletonBlock className="w-3/4" />
    </Card>
  );
}

/** The counts and the favorites, which wait for the dashboard. */
export function HomeSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row gap-3">
        <CountCardSkeleton />
        <CountCardSkeleton />
      </View>
      <SkeletonBlock className="mt-2 h-5 w-1/4" />
      <Card className="flex-row items-center p-3">
        <SkeletonBlock className="size-12" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="w-2/3" />
          <SkeletonBlock className="w-1/2" />
        </View>
        <SkeletonBlock className="size-11 rounded-full" />
      </Card>
    </Skeleton>
  );
}
