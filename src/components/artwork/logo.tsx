import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/palettes';

const { accent, 'on-accent': chevronColor } = PALETTES.light;

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M24 3 42 13.5v21L24 45 6 34.5v-21z"
        fill={accent}
        stroke={accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="m16 17 7 7-7 7m10-14 7 7-7 7"
        fill="none"
        stroke={chevronColor}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
