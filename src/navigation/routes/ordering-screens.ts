import { ApprovalsScreen } from '@/screens/approvals/approvals-screen';
import { CartScreen } from '@/screens/cart/cart-screen';
import { ItemScreen } from '@/screens/item/item-screen';
import { OrderScreen } from '@/screens/order/order-screen';
import { ReceiveScreen } from '@/screens/receive/receive-screen';

export const orderingScreens = {
  Item: { screen: ItemScreen, linking: 'items/:itemId' },
  Cart: { screen: CartScreen, linking: 'cart' },
  Order: { screen: OrderScreen, linking: 'orders/:orderId' },
  Receive: { screen: ReceiveScreen, linking: 'orders/:orderId/receive' },
};

export const approvalScreens = {
  Approvals: { screen: ApprovalsScreen, linking: 'approvals' },
};
