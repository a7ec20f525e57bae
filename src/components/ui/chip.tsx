import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a chip that toggles. Leave it undefined for one that performs an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  className?: string;
}

export function Chip({ label, onPress, isSelected, accessibilityLabel, trailingIcon, className }: ChipProps) {
  const color = isSelected ? 'on-accent' : 'content';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={{ top: 6, bottom: 6 }}
      className={twMerge(
        'min-h-9 flex-row items-center gap-1 rounded-full bg-surface px-3.5 active:opacity-60',
        className,
        isSelected && 'bg-accent',
      )}
    >
      <Text variant="strong" tone={color} numberOfLines={1} className="max-w-52 text-[14px]">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its vertical padding holds the chips' hit slop. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-mx-5 -my-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
