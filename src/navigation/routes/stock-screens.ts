import { CountReviewScreen } from '@/screens/stock-count/count-review-screen';
import { CountScreen } from '@/screens/stock-count/count-screen';
import { CountsScreen } from '@/screens/stock-count/counts-screen';
import { IssueScreen } from '@/screens/stock-item/issue-screen';
import { ReturnScreen } from '@/screens/stock-item/return-screen';
import { StockItemScreen } from '@/screens/stock-item/stock-item-screen';
import { TransferScreen } from '@/screens/stock-item/transfer-screen';
import { OutboxScreen } from '@/screens/stock-outbox/outbox-screen';

export const stockScreens = {
  StockItem: { screen: StockItemScreen, linking: 'stock/items/:itemId' },
  StockIssue: { screen: IssueScreen, linking: 'stock/items/:itemId/use' },
  StockReturn: { screen: ReturnScreen, linking: 'stock/items/:itemId/return' },
  StockTransfer: { screen: TransferScreen, linking: 'stock/items/:itemId/transfer' },
  StockCounts: { screen: CountsScreen, linking: 'stock/counts' },
  StockCount: { screen: CountScreen, linking: 'stock/counts/:countId' },
  StockCountReview: { screen: CountReviewScreen, linking: 'stock/counts/:countId/review' },
  StockOutbox: { screen: OutboxScreen, linking: 'stock/outbox' },
};
