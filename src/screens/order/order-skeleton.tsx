import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

function DetailRowSkeleton() {
  return (
    <SplitRow>
      <SkeletonBlock className="w-1/4" />
      <SkeletonBlock className="w-2/5" />
    </SplitRow>
  );
}

function LineSkeleton() {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="size-12" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="w-11/12" />
          <SkeletonBlock className="w-1/2" />
        </View>
      </View>
      <SkeletonBlock className="h-1.5" />
      <DetailRowSkeleton />
    </Card>
  );
}

export function OrderSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-4">
        <SplitRow>
          <SkeletonBlock className="h-6 w-2/5" />
          <SkeletonBlock className="h-7 w-1/3" />
        </SplitRow>
        <SkeletonBlock className="h-10" />
        <Divider />
        <DetailRowSkeleton />
        <DetailRowSkeleton />
        <DetailRowSkeleton />
      </Card>
      <SkeletonBlock className="mt-2 h-5 w-1/5" />
      <LineSkeleton />
      <LineSkeleton />
    </Skeleton>
  );
}
