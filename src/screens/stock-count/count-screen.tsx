import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountQuery } from '@/api/stock-counts';
import { Button, ButtonRow } from '@/components/ui/button';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { Screen } from '@/components/ui/screen';
import { describeBinRange } from '@/lib/stock-level-text';
import { findOutboxEntry } from '@/stores/stock-outbox-store';

import { ClosedCountScreen } from './closed-count-screen';
import { CountLines, UnsentCountLines } from './count-lines';
import { CountSheets, useCountSheets } from './count-sheets';
import { DiscardCountButton } from './discard-count-button';

export function CountScreen({ route }: StaticScreenProps<{ countId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countId } = route.params;
  const countQuery = useCountQuery(countId);
  const sheets = useCountSheets();
  // Read once, so that an open sheet survives the time between the start's delivery and the count's load.
  const [startEntry] = useState(() => findOutboxEntry(({ id }) => id === countId));
  const count = countQuery.data;
  const details = count ?? (startEntry?.kind === 'countStart' ? startEntry : undefined);

  if (!details) return <PlaceholderScreen title={t('stock.count.title')} query={countQuery} />;
  if (count && count.status !== 'open') return <ClosedCountScreen status={count.status} />;

  const isFullyCounted = count !== undefined && count.countedLineCount === count.lineCount;
  const footer = (
    <ButtonRow>
      <Button
        variant={isFullyCounted ? 'primary' : 'secondary'}
        label={t('stock.count.review')}
        onPress={() => navigation.navigate('StockCountReview', { countId })}
        className="grow"
      />
      <Button
        variant={isFullyCounted ? 'secondary' : 'primary'}
        icon="scan"
        label={t('stock.count.scan')}
        onPress={sheets.scanner.open}
        className="grow-[2]"
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={describeBinRange(t, details)}
      subtitle={details.store.name}
      actions={count && <DiscardCountButton countId={countId} />}
      footer={footer}
    >
      {count ? (
        <CountLines count={count} onSelect={sheets.countItem} />
      ) : (
        <UnsentCountLines countId={countId} onSelect={sheets.countItem} />
      )}
      <CountSheets sheets={sheets} store={details.store} countId={countId} />
    </Screen>
  );
}
