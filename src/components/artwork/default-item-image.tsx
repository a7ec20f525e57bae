import Svg, { Circle, Path } from 'react-native-svg';

import { TILE_TINTS } from '@/constants/palettes';

export function DefaultItemImage({ size }: { size: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      stroke={TILE_TINTS.grey}
      strokeWidth={1.5}
    >
      <Path d="M24 8 38 16v16L24 40 10 32V16z" strokeLinejoin="round" />
      <Circle cx={24} cy={24} r={6.5} />
    </Svg>
  );
}
