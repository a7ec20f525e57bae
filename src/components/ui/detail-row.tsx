import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from './text';

/** Puts its children at opposite ends of a line, and wraps them when they do not fit. */
export function SplitRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">{children}</View>
  );
}

/** A label and its value. It renders nothing without a value. */
export function DetailRow({
  label,
  value,
  tone,
}: {
  label: string;
  value: string | null | undefined;
  tone?: Tone;
}) {
  if (!value) return null;
  return (
    <View className="flex-row justify-between gap-4">
      <Text tone="muted" className="max-w-[55%]">
        {label}
      </Text>
      <Text variant="strong" tone={tone} selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

/** A figure under its label. */
export function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
