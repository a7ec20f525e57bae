import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

const CARD_COUNT = 3;

export function WorkOrderSkeleton() {
  return (
    <Skeleton>
      <Card className="rounded-hero p-5">
        <SkeletonBlock className="h-5 w-2/3" />
        <SkeletonBlock className="mt-2 h-8 w-2/5" />
        <SkeletonBlock className="w-5/6" />
      </Card>
      <View className="flex-row gap-2">
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} className="flex-1 gap-2 p-3.5">
            <SkeletonBlock className="h-5 w-1/3" />
            <SkeletonBlock className="w-3/4" />
          </Card>
        ))}
      </View>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <SkeletonBlock className="size-12" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="w-5/6" />
            <SkeletonBlock className="w-1/2" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
