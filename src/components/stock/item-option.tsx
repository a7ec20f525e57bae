import { Pressable } from 'react-native';

import type { ItemSummary } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Icon } from '@/components/ui/icon';

interface ItemOptionProps {
  item: Pick<ItemSummary, 'name' | 'thumbnailUrl'>;
  caption: string;
  onPress: () => void;
}

/** One of the items that a sheet offers to choose from. */
export function ItemOption({ item, caption, onPress }: ItemOptionProps) {
  return (
    <Pressable
      role="button"
      aria-label={item.name}
      accessibilityHint={caption}
      onPress={onPress}
      className="active:opacity-60"
    >
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={caption}
        trailing={<Icon name="chevronRight" size={18} color="muted" />}
      />
    </Pressable>
  );
}
