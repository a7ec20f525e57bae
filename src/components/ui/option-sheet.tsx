import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { type Option, OptionRow } from './option-row';
import { Sheet, type SheetProps } from './sheet';

interface OptionSheetProps<Value extends string> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet for choosing one of a few options. It closes on selection. `children` precede the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: PropsWithChildren<OptionSheetProps<Value>>) {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
