import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { ItemImage } from './item-image';

interface ItemHeadingProps {
  name: string;
  thumbnailUrl: string | null;
  caption: string;
  trailing?: ReactNode;
}

/** The top of a card about one part: its picture, name and a caption. */
export function ItemHeading({ name, thumbnailUrl, caption, trailing }: ItemHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <ItemImage url={thumbnailUrl} size={48} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {trailing}
    </View>
  );
}
