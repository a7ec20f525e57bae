import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Two short fields side by side. */
export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactElement, ReactElement];
}) {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{firstField}</View>
      <View className="flex-1">{secondField}</View>
    </View>
  );
}
