import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useCartStore } from '@/stores/cart-store';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineCount = useCartStore((cart) => cart.lines.length);
  return (
    <IconButton
      icon="cart"
      label={t('cart.title')}
      badgeCount={lineCount}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
