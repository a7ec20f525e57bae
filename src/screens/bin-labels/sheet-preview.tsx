import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { LabelSheet } from '@/constants/label-sheets';

function PrintedLabel() {
  return (
    <View className="flex-1 flex-row items-center gap-0.5 rounded-[3px] bg-accent px-0.5">
      <Icon name="label" size={12} color="on-accent" />
      <View className="flex-1 gap-0.5">
        <View className="h-0.5 w-4/5 rounded-full bg-on-accent" />
        <View className="h-0.5 w-1/2 rounded-full bg-on-accent/40" />
      </View>
    </View>
  );
}

/** Decorative: the first sheet, with its first `skipCount` labels blank. */
export function SheetPreview({ sheet, skipCount }: { sheet: LabelSheet; skipCount: number }) {
  const rowCount = sheet.labelCount / sheet.columnCount;
  return (
    <View
      aria-hidden
      className="h-[190px] w-[148px] gap-[3px] self-center rounded-lg border border-border p-2"
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-[3px]">
          {Array.from({ length: sheet.columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1 rounded-[3px] bg-fill">
              {rowIndex * sheet.columnCount + columnIndex >= skipCount && <PrintedLabel />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
