import { Chip } from './chip';
import { findOptionLabel } from './option-row';
import { SelectMenu, type SelectMenuProps } from './select-menu';

interface FilterChipProps<Value extends string> extends SelectMenuProps<Value> {
  label: string;
  valueLabel?: string;
  onClear: () => void;
}

/** Opens its options while unset. Once set, it shows the value, and a press clears it. */
export function FilterChip<Value extends string>({
  label,
  valueLabel,
  onClear,
  ...menuProps
}: FilterChipProps<Value>) {
  const selectedLabel = valueLabel ?? findOptionLabel(menuProps.options, menuProps.value);
  return (
    <SelectMenu
      {...menuProps}
      renderTrigger={(openMenu) =>
        selectedLabel ? (
          <Chip
            isSelected
            label={selectedLabel}
            accessibilityLabel={`${label}, ${selectedLabel}`}
            trailingIcon="close"
            onPress={onClear}
          />
        ) : (
          <Chip label={label} trailingIcon="chevronDown" onPress={openMenu} />
        )
      }
    />
  );
}
