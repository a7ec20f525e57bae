import type { PropsWithChildren } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'bg-fill', color: 'content' },
  outline: { className: 'border border-border bg-surface', color: 'content' },
  // For use on the accent color.
  contrast: { className: 'bg-on-accent', color: 'white' },
  dangerSecondary: { className: 'bg-fill', color: 'danger' },
  danger: { className: 'bg-danger-fill', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_STYLE = { className: 'bg-fill opacity-80', color: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isPending?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  disabled,
  className,
}: ButtonProps) {
  const variantStyle = disabled ? DISABLED_STYLE : VARIANTS[variant];
  const color = usePalette()[variantStyle.color];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-[54px] max-w-full flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        variantStyle.className,
        className,
      )}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} tintColor={color} />
      )}
      <Text variant="strong" className="shrink text-center text-lg" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays out buttons with the `grow` class side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
