import { BreakdownScreen } from '@/screens/reports/details/breakdown-screen';
import { FigureRowsScreen } from '@/screens/reports/details/figure-rows-screen';
import { ReportsScreen } from '@/screens/reports/reports-screen';

export const reportScreens = {
  Reports: { screen: ReportsScreen, linking: 'reports' },
  // These screens take their scope from the overview, so they have no link.
  SpendBreakdown: { screen: BreakdownScreen },
  FigureRows: { screen: FigureRowsScreen },
};
