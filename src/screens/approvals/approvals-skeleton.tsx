import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

function ApprovalCardSkeleton() {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="size-11 rounded-full" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="w-2/5" />
          <SkeletonBlock className="w-2/3" />
        </View>
      </View>
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="w-3/4" />
      <SkeletonBlock className="w-1/2" />
      <View className="mt-2 flex-row gap-3">
        <SkeletonBlock className="h-[54px] flex-1 rounded-control" />
        <SkeletonBlock className="h-[54px] flex-1 rounded-control" />
      </View>
    </Card>
  );
}

export function ApprovalsSkeleton() {
  return (
    <Skeleton>
      <ApprovalCardSkeleton />
      <ApprovalCardSkeleton />
    </Skeleton>
  );
}
