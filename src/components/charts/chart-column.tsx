import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

// A value of zero or less is drawn as a line on the axis.
const MIN_HEIGHT = 2;

interface ChartColumnProps {
  value: number;
  /** The value that is drawn at `maxHeight`. */
  maxValue: number;
  maxHeight: number;
  isHighlighted?: boolean;
  className?: string;
}

/** One vertical bar of a chart. Decorative: the chart's text states its figures. */
export function ChartColumn({ value, maxValue, maxHeight, isHighlighted, className }: ChartColumnProps) {
  const height = maxValue > 0 ? (value / maxValue) * maxHeight : 0;
  return (
    <View
      className={twMerge('rounded', isHighlighted ? 'bg-accent' : 'bg-content/80', className)}
      style={{ height: Math.max(height, MIN_HEIGHT) }}
    />
  );
}
