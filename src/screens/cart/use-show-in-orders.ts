import { useNavigation } from '@react-navigation/native';

import { presentToast, type Toast } from '@/stores/active-toast';

/** Returns a function that opens the unfiltered Orders tab, with a toast that says what became of the cart. */
export function useShowInOrders(): (toast: Toast) => void {
  const navigation = useNavigation();
  return (toast) => {
    presentToast(toast);
    navigation.navigate('Tabs', { screen: 'Orders', params: { status: 'all' } }, { pop: true });
  };
}
