import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screens above the tabs and selects one tab. */
export function useOpenTab(): (screen: 'Home' | 'Catalog' | 'Orders' | 'Stock' | 'Profile') => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
