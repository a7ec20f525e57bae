import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

import { TileRow } from './figure-tile';

const COLUMN_HEIGHT_CLASSES = ['h-16', 'h-24', 'h-20', 'h-28', 'h-20', 'h-14'];
const ROW_WIDTH_CLASSES = ['w-full', 'w-3/4', 'w-1/2', 'w-1/3'];

function TileSkeleton() {
  return (
    <Card className="flex-1 gap-2">
      <SkeletonBlock className="h-6 w-1/2" />
      <SkeletonBlock className="w-4/5" />
    </Card>
  );
}

export function OverviewSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock className="w-1/4" />
        <SkeletonBlock className="h-8 w-2/5" />
        <View className="flex-row items-end gap-2.5 py-2">
          {COLUMN_HEIGHT_CLASSES.map((heightClass, index) => (
            <SkeletonBlock key={index} className={`flex-1 rounded-lg ${heightClass}`} />
          ))}
        </View>
        <SkeletonBlock className="w-3/4" />
      </Card>
      <TileRow>
        <TileSkeleton />
        <TileSkeleton />
      </TileRow>
      <Card className="gap-6">
        <SkeletonBlock className="h-5 w-1/3" />
        {ROW_WIDTH_CLASSES.map((widthClass) => (
          <SkeletonBlock key={widthClass} className={widthClass} />
        ))}
      </Card>
    </Skeleton>
  );
}
