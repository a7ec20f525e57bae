import { FavoritesScreen } from '@/screens/favorites/favorites-screen';
import { PunchoutReviewScreen } from '@/screens/punchout-review/punchout-review-screen';
import { ShopScreen } from '@/screens/shop/shop-screen';
import { SuppliersScreen } from '@/screens/suppliers/suppliers-screen';

export const punchoutScreens = {
  Suppliers: { screen: SuppliersScreen, linking: 'suppliers' },
  // The edge swipe navigates the shop's own history.
  Shop: { screen: ShopScreen, linking: 'suppliers/:supplierId/shop', options: { gestureEnabled: false } },
  PunchoutReview: { screen: PunchoutReviewScreen, linking: 'punchouts/:punchoutId' },
  Favorites: { screen: FavoritesScreen, linking: 'favorites' },
};
