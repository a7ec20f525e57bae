import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';

interface QuickActionProps {
  icon: IconName;
  tint: TileTint;
  label: string;
  badgeCount?: number;
  onPress: () => void;
}

export function QuickAction({ icon, tint, label, badgeCount = 0, onPress }: QuickActionProps) {
  return (
    <Card
      onPress={onPress}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      className="flex-1 items-center gap-1.5 px-0.5 py-3"
    >
      <View>
        <IconTile icon={icon} tint={tint} size={44} />
        {badgeCount > 0 && (
          <View className="absolute -right-2 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-content px-1">
            <Text maxFontSizeMultiplier={1} className="font-inter-bold text-xs text-surface">
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="label"
        tone="content"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="tracking-[-0.2px]"
      >
        {label}
      </Text>
    </Card>
  );
}
