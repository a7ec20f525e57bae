import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ReportFigure } from '@/api/generated';
import { EmptyState } from '@/components/ui/empty-state';

export function NoFigureRows({ figure }: { figure: ReportFigure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart"
      title={t('reports.noRows')}
      message={t(`reports.figures.${figure}.empty`)}
      action={{ label: t('reports.backToOverview'), variant: 'secondary', onPress: navigation.goBack }}
    />
  );
}
