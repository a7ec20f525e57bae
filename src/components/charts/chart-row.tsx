import { Pressable, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ChartRowProps {
  label: string;
  valueLabel: string;
  value: number;
  /** The value that fills the row. */
  maxValue: number;
  onPress: () => void;
}

/** One labelled horizontal bar of a chart. */
export function ChartRow({ label, valueLabel, value, maxValue, onPress }: ChartRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueLabel}`}
      onPress={onPress}
      className="min-h-12 justify-center gap-1.5 py-1.5 active:opacity-60"
    >
      <View className="flex-row items-end gap-3">
        <Text className="flex-1 text-[14px]">{label}</Text>
        <Text variant="amount" className="text-[14px]">
          {valueLabel}
        </Text>
      </View>
      <ProgressBar value={value} max={maxValue} />
    </Pressable>
  );
}
