import Svg, { G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/constants/palettes';

const { accent, white, banner } = PALETTES.light;
const CELL_WIDTH = 56;
const CELL_HEIGHT = 52;
const SHELF_OVERHANG = 8;

/** Each string of `rows` is a shelf, in which `x` is a highlighted bin. */
const VARIANTS = {
  empty: { rows: ['.x', '..'], binColor: white, highlightColor: accent, lineColor: banner },
  home: { rows: ['.x.', '...', '..x'], binColor: '#f7fbdc', highlightColor: banner, lineColor: banner },
  signIn: {
    rows: ['....', '..x.', '....', '...x', '.x..', '....', '..x.', '....'],
    binColor: '#1f1f23',
    highlightColor: accent,
    lineColor: '#3a3a41',
  },
};

export function BinShelves({ variant, width }: { variant: keyof typeof VARIANTS; width: number }) {
  const { rows, binColor, highlightColor, lineColor } = VARIANTS[variant];
  const shelfWidth = Math.max(...rows.map((row) => row.length)) * CELL_WIDTH + 2 * SHELF_OVERHANG;
  const totalHeight = rows.length * CELL_HEIGHT;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * totalHeight) / shelfWidth}
      viewBox={`0 0 ${shelfWidth} ${totalHeight}`}
    >
      {rows.map((row, rowIndex) => (
        <G key={rowIndex} transform={`translate(0 ${rowIndex * CELL_HEIGHT})`}>
          {[...row].map((cell, columnIndex) => (
            <G
              key={columnIndex}
              transform={`translate(${SHELF_OVERHANG + columnIndex * CELL_WIDTH} 0)`}
              stroke={lineColor}
              strokeWidth={2}
              strokeLinejoin="round"
            >
              <Path d="M4 8h9l4 9h22l4-9h9v34H4z" fill={cell === 'x' ? highlightColor : binColor} />
              <Rect x={19} y={25} width={18} height={9} rx={2} fill={binColor} />
            </G>
          ))}
          <Rect y={42} width={shelfWidth} height={4.5} rx={2.25} fill={lineColor} />
        </G>
      ))}
    </Svg>
  );
}
