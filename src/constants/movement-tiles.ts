import type { MovementKind } from '@/api/generated';

import type { IconName } from './icons';
import type { TileTint } from './palettes';

export const MOVEMENT_TILES: Record<MovementKind, { icon: IconName; tint: TileTint }> = {
  issue: { icon: 'tool', tint: 'blue' },
  receipt: { icon: 'package', tint: 'green' },
  return: { icon: 'reorder', tint: 'cyan' },
  transfer_out: { icon: 'transfer', tint: 'purple' },
  transfer_in: { icon: 'transfer', tint: 'purple' },
  count: { icon: 'count', tint: 'orange' },
  reversal: { icon: 'undo', tint: 'grey' },
};
