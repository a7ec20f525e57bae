import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TILE_TINTS, type TileTint } from '@/constants/palettes';

import { Icon } from './icon';

const BACKGROUND_ALPHA_HEX = '24';

export function IconTile({ icon, tint, size = 40 }: { icon: IconName; tint: TileTint; size?: number }) {
  const tintColor = TILE_TINTS[tint];
  return (
    <View
      className="items-center justify-center rounded-xl"
      style={{ width: size, height: size, backgroundColor: tintColor + BACKGROUND_ALPHA_HEX }}
    >
      <Icon name={icon} tintColor={tintColor} />
    </View>
  );
}
