import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchoutReview } from '@/api/generated';
import { usePunchoutQuery } from '@/api/punchout';
import { EmptyState } from '@/components/ui/empty-state';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { type QueryState, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CardListSkeleton } from '@/components/ui/skeleton';
import {
  calculateReviewResult,
  getOptionKey,
  getSelectedOption,
  type OptionSelections,
  sortProblemsFirst,
} from '@/lib/punchout-review';

import { DiscardCartButton } from './discard-cart-button';
import { ProblemLineCard } from './problem-line-card';
import { ReviewFooter } from './review-footer';
import { ReviewLineCard } from './review-line-card';
import { ReviewSavings } from './review-savings';

function ReturnedCartReview({ review, query }: { review: PunchoutReview; query: QueryState }) {
  const { t } = useTranslation();
  const [selections, setSelections] = useState<OptionSelections>({});
  const result = calculateReviewResult(review, selections);

  return (
    <Screen
      title={t('punchout.review.title')}
      actions={<DiscardCartButton punchoutId={review.id} />}
      footer={<ReviewFooter review={review} result={result} />}
    >
      <ScreenList
        items={sortProblemsFirst(review.lines)}
        getKey={(line) => line.id}
        renderItem={(line) =>
          line.problem ? (
            <ProblemLineCard punchoutId={review.id} line={line} problem={line.problem} />
          ) : (
            <ReviewLineCard
              line={line}
              selectedOption={getSelectedOption(line, selections)}
              onSelect={(option) =>
                setSelections((current) => ({ ...current, [line.id]: getOptionKey(option) }))
              }
            />
          )
        }
        extraData={selections}
        header={
          <>
            <StaleDataBanner query={query} />
            <ReviewSavings review={review} result={result} />
          </>
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

export function PunchoutReviewScreen({ route }: StaticScreenProps<{ punchoutId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewQuery = usePunchoutQuery(route.params.punchoutId);
  const review = reviewQuery.data;
  const title = t('punchout.review.title');

  if (!review)
    return <PlaceholderScreen title={title} query={reviewQuery} skeleton={<CardListSkeleton hasImage />} />;
  if (review.status === 'returned') return <ReturnedCartReview review={review} query={reviewQuery} />;
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <EmptyState
          icon="cart"
          title={t('punchout.review.closed')}
          message={t('punchout.review.closedHint')}
          action={{ label: t('punchout.review.openCart'), onPress: () => navigation.navigate('Cart') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
