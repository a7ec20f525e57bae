import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CatalogScreen } from '@/screens/catalog/catalog-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { OrdersScreen } from '@/screens/orders/orders-screen';
import { ProfileScreen } from '@/screens/profile/profile-screen';
import { StockScreen } from '@/screens/stock/stock-screen';

import { FloatingTabBar } from './floating-tab-bar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <FloatingTabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: 'home' },
    Catalog: { screen: CatalogScreen, linking: 'catalog' },
    Orders: { screen: OrdersScreen, linking: 'orders' },
    Stock: { screen: StockScreen, linking: 'stock' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
});
