import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionTitle({ title, accessory }: { title: string; accessory?: ReactNode }) {
  return (
    <View className="mt-1 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      <View>{accessory}</View>
    </View>
  );
}

/** The small title above a RowGroup. */
export function GroupTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" className="mt-1 uppercase tracking-[0.4px]">
      {title}
    </Text>
  );
}
