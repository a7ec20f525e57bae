import { Pressable } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';

import { CountBadge } from './count-badge';
import { Icon } from './icon';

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
      <CountBadge count={badgeCount} className="-right-1 -top-1" />
    </Pressable>
  );
}
