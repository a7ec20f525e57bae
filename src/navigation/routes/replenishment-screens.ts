import { BinLabelsScreen } from '@/screens/bin-labels/bin-labels-screen';
import { DeliveriesScreen } from '@/screens/deliveries/deliveries-screen';
import { PickListScreen } from '@/screens/pick-list/pick-list-screen';
import { ReplenishmentScreen } from '@/screens/replenishment/replenishment-screen';
import { StockSuggestionsScreen } from '@/screens/stock-suggestions/stock-suggestions-screen';
import { WorkOrderScreen } from '@/screens/work-order/work-order-screen';

export const replenishmentScreens = {
  Replenishment: { screen: ReplenishmentScreen, linking: 'replenishment' },
  Deliveries: { screen: DeliveriesScreen, linking: 'stores/:storeId/deliveries' },
  PickList: { screen: PickListScreen, linking: 'stores/:storeId/pick-list' },
  BinLabels: { screen: BinLabelsScreen, linking: 'stores/:storeId/labels' },
  WorkOrder: { screen: WorkOrderScreen, linking: 'work-orders/:workOrderNo' },
};

export const stockSuggestionScreens = {
  StockSuggestions: { screen: StockSuggestionsScreen, linking: 'stores/:storeId/suggestions' },
};
