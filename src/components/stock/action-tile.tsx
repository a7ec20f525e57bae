import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';

interface ActionTileProps {
  icon: IconName;
  tint: TileTint;
  label: string;
  badgeCount?: number;
  onPress: () => void;
}

export function ActionTile({ icon, tint, label, badgeCount = 0, onPress }: ActionTileProps) {
  return (
    <Card
      onPress={onPress}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      className="flex-1 items-center gap-1.5 px-0.5 py-3"
    >
      <View>
        <IconTile icon={icon} tint={tint} size={44} />
        <CountBadge count={badgeCount} className="-right-2 -top-1.5" />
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
