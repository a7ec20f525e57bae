import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StoreOverview } from '@/api/generated';
import { useStockSuggestionsQuery } from '@/api/stock-suggestions';
import { Chip, ChipRow } from '@/components/ui/chip';
import { joinParts } from '@/lib/text';
import { useIsApprover } from '@/stores/session-store';

function appendCount(label: string, count = 0): string {
  return joinParts(label, count > 0 && String(count));
}

function SuggestionsChip({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestionCount = useStockSuggestionsQuery(storeId).data?.pages[0]?.totalCount;
  return (
    <Chip
      label={appendCount(t('suggestions.shortcut'), suggestionCount)}
      onPress={() => navigation.navigate('StockSuggestions', { storeId })}
    />
  );
}

export function StoreShortcuts({ overview }: { overview: StoreOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isApprover = useIsApprover();
  const storeId = overview.store.id;

  return (
    <ChipRow>
      <Chip
        label={appendCount(t('fulfillment.pickList.title'), overview.pickLineCount)}
        onPress={() => navigation.navigate('PickList', { storeId })}
      />
      {isApprover && <SuggestionsChip storeId={storeId} />}
      <Chip label={t('labels.title')} onPress={() => navigation.navigate('BinLabels', { storeId })} />
    </ChipRow>
  );
}
