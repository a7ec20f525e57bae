import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockSuggestionResponse } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

import { SuggestionButtons } from './suggestion-buttons';
import { SuggestionDetails } from './suggestion-details';

/** A suggestion on a screen that already names its item and store. */
export function StockSuggestionCard({ suggestion }: { suggestion: StockSuggestionResponse }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="hint" tint="orange" />
        <Text role="heading" variant="strong" className="flex-1">
          {t('suggestions.cardTitle')}
        </Text>
      </View>
      <SuggestionDetails suggestion={suggestion} />
      <SuggestionButtons key={suggestion.storeId} suggestion={suggestion} />
    </Card>
  );
}
