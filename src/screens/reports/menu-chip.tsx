import { Chip } from '@/components/ui/chip';
import { SelectMenu, type SelectMenuProps } from '@/components/ui/select-menu';

interface MenuChipProps<Value extends string> extends SelectMenuProps<Value> {
  label: string;
  valueLabel: string;
}

/** A filter that always has a value. A press opens its options. */
export function MenuChip<Value extends string>({ label, valueLabel, ...menuProps }: MenuChipProps<Value>) {
  return (
    <SelectMenu
      {...menuProps}
      renderTrigger={(openMenu) => (
        <Chip
          label={valueLabel}
          accessibilityLabel={`${label}, ${valueLabel}`}
          trailingIcon="chevronDown"
          onPress={openMenu}
        />
      )}
    />
  );
}
