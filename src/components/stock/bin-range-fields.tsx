import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_BIN_LENGTH } from '@/constants/limits';
import type { BinRange } from '@/lib/stock-level-text';

const FIELD_NAMES = ['binFrom', 'binTo'] as const;

export function BinRangeFields({ control }: { control: Control<BinRange> }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {FIELD_NAMES.map((name) => (
        <View key={name} className="flex-1">
          <FormTextField
            control={control}
            name={name}
            label={t(`stock.count.${name}`)}
            placeholder={t(`stock.count.${name}Placeholder`)}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            maxLength={MAX_BIN_LENGTH}
          />
        </View>
      ))}
    </View>
  );
}
