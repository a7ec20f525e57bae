import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';

const MAX_BADGE_COUNT = 99;
const VARIANTS = {
  surface: { className: 'bg-surface', color: 'content' },
  fill: { className: 'bg-fill', color: 'content' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  plain: { className: '', color: 'content' },
  // For use on the brand color.
  brand: { className: 'border border-white/25 bg-brand', color: 'white' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
}

export function IconButton({ icon, label, onPress, variant = 'surface', badgeCount = 0 }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={() => onPress()}
      hitSlop={4}
      className={twJoin(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
      )}
    >
      <Icon name={icon} color={VARIANTS[variant].color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-content px-1">
          <Text maxFontSizeMultiplier={1} className="font-inter-bold text-xs text-surface">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
