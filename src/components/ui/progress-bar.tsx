import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorName } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

interface ProgressBarProps {
  value: number;
  max: number;
  color?: ColorName;
  className?: string;
}

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({ value, max, color = 'content', className }: ProgressBarProps) {
  const backgroundColor = usePalette()[color];
  const percentage = max > 0 ? Math.min(Math.max(value / max, 0), 1) * 100 : 0;
  return (
    <View aria-hidden className={twMerge('h-1.5 overflow-hidden rounded-full bg-fill', className)}>
      <View className="h-full rounded-full" style={{ width: `${percentage}%`, backgroundColor }} />
    </View>
  );
}
