import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockSuggestionResponse } from '@/api/generated';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeBasis, describeEvidence, increasesStockouts } from '@/lib/suggestion-text';

interface SettingChangeProps {
  label: string;
  currentValue: number;
  suggestedValue: number;
}

function SettingChange({ label, currentValue, suggestedValue }: SettingChangeProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={t('suggestions.change', { label, currentValue, suggestedValue })}
      className="flex-1 justify-between rounded-[14px] bg-background px-3.5 py-2.5"
    >
      <Text variant="caption">{label}</Text>
      <Text variant="heading">
        {currentValue !== suggestedValue && <Text tone="muted">{`${formatNumber(currentValue)} → `}</Text>}
        {formatNumber(suggestedValue)}
      </Text>
    </View>
  );
}

/** A suggestion's settings, its evidence and its basis. */
export function SuggestionDetails({ suggestion }: { suggestion: StockSuggestionResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  return (
    <>
      <View className="flex-row gap-2">
        <SettingChange
          label={t('item.reorderPoint')}
          currentValue={suggestion.currentReorderPoint}
          suggestedValue={suggestion.reorderPoint}
        />
        <SettingChange
          label={t('item.max')}
          currentValue={suggestion.currentMax}
          suggestedValue={suggestion.max}
        />
      </View>
      <View className="gap-1.5">
        <InlineMessage
          tone={increasesStockouts(suggestion) ? 'warning' : 'success'}
          icon="history"
          message={describeEvidence(t, formatMoney, suggestion)}
        />
        <Text variant="caption">{describeBasis(t, suggestion)}</Text>
      </View>
    </>
  );
}
