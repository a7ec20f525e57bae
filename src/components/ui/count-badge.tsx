import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from './text';

const MAX_BADGE_COUNT = 99;

/** A count over its parent's corner, which `className` positions. It renders nothing for 0. */
export function CountBadge({ count, className }: { count: number; className: string }) {
  if (count === 0) return null;
  return (
    <View
      className={twJoin(
        'absolute h-5 min-w-5 items-center justify-center rounded-full bg-content px-1',
        className,
      )}
    >
      <Text maxFontSizeMultiplier={1} className="font-inter-bold text-xs text-surface">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}
