import { Pressable } from 'react-native';

import type { ItemSummary } from '@/api/generated';
import { SelectionMark } from '@/components/ui/option-row';

import { ItemHeading } from './item-heading';

interface ItemCheckboxProps {
  item: Pick<ItemSummary, 'name' | 'thumbnailUrl'>;
  caption: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** An ItemHeading that adds its item to a selection. */
export function ItemCheckbox({ item, caption, isChecked, onToggle }: ItemCheckboxProps) {
  return (
    <Pressable role="checkbox" aria-checked={isChecked} onPress={onToggle} className="active:opacity-60">
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={caption}
        trailing={<SelectionMark isSelected={isChecked} />}
      />
    </Pressable>
  );
}
