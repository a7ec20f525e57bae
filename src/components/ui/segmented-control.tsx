import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { Option } from './option-row';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two or three views. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-fill p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            className={twJoin(
              'min-h-10 min-w-[28%] shrink grow items-center justify-center rounded-xl px-1.5 py-1 active:opacity-60',
              isSelected ? 'bg-raised' : 'bg-fill',
            )}
          >
            <Text
              variant="strong"
              tone={isSelected ? 'content' : 'muted'}
              className="text-center text-[14px] leading-[17px]"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
