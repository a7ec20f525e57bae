import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StockSuggestionResponse } from '@/api/generated';
import { useAcceptSuggestionsMutation, useStockSuggestionsQuery } from '@/api/stock-suggestions';
import { ItemCheckbox } from '@/components/catalog/item-checkbox';
import { StoreScreen } from '@/components/stores/store-screen';
import { SuggestionButtons } from '@/components/suggestions/suggestion-buttons';
import { SuggestionDetails } from '@/components/suggestions/suggestion-details';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LinkButton } from '@/components/ui/link-button';
import { OfflineHint } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { SectionTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

import { useSuggestionSelection } from './use-suggestion-selection';

export function StockSuggestionsScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { storeId } = route.params;
  const query = useStockSuggestionsQuery(storeId);
  const acceptMutation = useAcceptSuggestionsMutation(storeId);
  const selection = useSuggestionSelection(query);
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const selectedCount = selection.suggestions.length;

  function acceptSelection(): void {
    acceptMutation.mutateAsync(selection.suggestions).then(() => {
      selection.deselectAll();
      presentToast({ message: t('suggestions.accepted', { count: selectedCount }) });
    }, presentErrorToast);
  }

  function renderSuggestion(suggestion: StockSuggestionResponse) {
    const { item } = suggestion;
    return (
      <Card role="group" aria-label={item.name}>
        <ItemCheckbox
          item={item}
          caption={item.sku}
          isChecked={selection.suggestions.includes(suggestion)}
          onToggle={() => selection.toggleItem(item.id)}
        />
        <SuggestionDetails suggestion={suggestion} />
        {selectedCount === 0 && <SuggestionButtons suggestion={suggestion} />}
      </Card>
    );
  }

  const header = (
    <>
      <SectionTitle
        title={t('suggestions.count', { count: totalCount })}
        accessory={
          selectedCount > 0 ? (
            <LinkButton label={t('suggestions.clearSelection')} onPress={selection.deselectAll} />
          ) : (
            <LinkButton label={t('suggestions.selectAll')} onPress={selection.selectAll} />
          )
        }
      />
      <Text variant="caption" className="-mt-2">
        {t('suggestions.introduction')}
      </Text>
    </>
  );

  const footer = (
    <>
      <OfflineHint />
      <Button
        label={t('suggestions.acceptSelected', { count: selectedCount })}
        disabled={!isOnline}
        isPending={acceptMutation.isPending}
        onPress={acceptSelection}
      />
    </>
  );

  return (
    <StoreScreen storeId={storeId} title={t('suggestions.title')} footer={selectedCount > 0 && footer}>
      <QueryList
        query={query}
        getKey={({ item }) => item.id}
        renderItem={renderSuggestion}
        extraData={selection.suggestions}
        header={totalCount > 0 && header}
        skeleton={<CardListSkeleton hasImage />}
        emptyState={
          <EmptyState
            icon="trend"
            title={t('suggestions.empty')}
            message={t('suggestions.emptyHint')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        }
      />
    </StoreScreen>
  );
}
