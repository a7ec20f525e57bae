import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { CurrencyOverview, ReportFigure } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatFigure, type ReportScope } from '@/lib/report-figures';

// A longer value does not fit in half of a narrow screen, so its tile wraps onto its own row.
const MAX_SHORT_VALUE_LENGTH = 7;

export function TileRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

interface FigureTileProps {
  figure: ReportFigure;
  overview: CurrencyOverview;
  scope: ReportScope;
  tone?: Tone;
}

export function FigureTile({ figure, overview, scope, tone }: FigureTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`reports.figures.${figure}.title`);
  const selection = { ...scope, figure };
  const value = formatFigure(t, useLocaleFormat(), overview, selection);
  const isLongValue = value !== null && value.length > MAX_SHORT_VALUE_LENGTH;

  return (
    <Card
      aria-label={`${title}, ${value ?? t('reports.noData')}`}
      onPress={() => navigation.navigate('FigureRows', selection)}
      className={twMerge('flex-1 gap-0 py-3.5 pe-2', isLongValue ? 'min-w-[164px]' : 'min-w-[130px]')}
    >
      <View className="flex-row items-center">
        <Text variant="subtitle" tone={tone} numberOfLines={1} adjustsFontSizeToFit className="flex-1">
          {value ?? '–'}
        </Text>
        <Icon name="chevronRight" size={18} color="muted" />
      </View>
      <Text variant="caption">{title}</Text>
    </Card>
  );
}
