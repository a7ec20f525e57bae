import { View } from 'react-native';

import { Field } from './field';
import { type Option, OptionRow } from './option-row';

interface RadioFieldProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few options that are all visible. */
export function RadioField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioFieldProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {options.map((option) => (
          <View key={option.value} className="rounded-control bg-surface">
            <OptionRow
              {...option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
