import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { Text } from './text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export function findOptionLabel(
  options: readonly Option[],
  value: string | null | undefined,
): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={twMerge(
        'size-5 items-center justify-center rounded-full border-2 border-muted',
        isSelected && 'border-content bg-content',
      )}
    >
      {isSelected && <Icon name="check" size={14} color="surface" />}
    </View>
  );
}

interface OptionRowProps extends Omit<Option, 'value'> {
  isSelected: boolean;
  onPress: () => void;
  /** A figure opposite the label, such as a price. */
  amount?: string;
  /** Omits the outline, for dense lists. */
  isPlain?: boolean;
  disabled?: boolean;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
  amount,
  isPlain,
  disabled,
}: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={twMerge(
        'min-h-[54px] flex-row items-center gap-3 rounded-control border border-border px-3.5 py-2.5 active:opacity-60',
        isSelected && 'border-content bg-accent/15',
        isPlain && 'border-0',
        disabled && 'opacity-50',
      )}
    >
      <SelectionMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {label}
          </Text>
          {amount ? (
            <Text variant="amount" className="text-base">
              {amount}
            </Text>
          ) : null}
        </View>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </Pressable>
  );
}
