import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { type ItemFormControl, MAX_ITEM_TEXT_LENGTH } from '@/lib/item-form';

const MAX_SUGGESTION_COUNT = 12;

interface SuggestionFieldProps {
  control: ItemFormControl;
  name: 'category' | 'itemType' | 'unitOfMeasure';
  label: string;
  suggestions: string[] | undefined;
}

/** Returns the completions of `text`, or its alternatives when it is itself a suggestion. */
function filterSuggestions(suggestions: string[], text: string): string[] {
  if (suggestions.includes(text)) return suggestions.filter((suggestion) => suggestion !== text);
  return suggestions.filter((suggestion) => suggestion.toLowerCase().includes(text.trim().toLowerCase()));
}

/** A free-text field that offers the values already in use as chips. */
export function SuggestionField({ control, name, label, suggestions = [] }: SuggestionFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const matches = filterSuggestions(suggestions, value).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        returnKeyType="done"
        maxLength={MAX_ITEM_TEXT_LENGTH}
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => onChange(suggestion)}
              className="bg-fill"
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
