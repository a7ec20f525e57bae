import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { flattenPages } from '@/api/paged-query';
import { useUnreviewedPunchoutsQuery } from '@/api/punchout';
import { RowGroup } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import { MenuRow } from '@/components/ui/menu-row';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

/** The returned carts that await review, collapsed to the newest. It renders nothing without one. */
export function UnreviewedCarts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatElapsedTime } = useLocaleFormat();
  const punchouts = flattenPages(useUnreviewedPunchoutsQuery().data);
  const allCarts = useDisclosure();
  const visiblePunchouts = allCarts.isOpen ? punchouts : punchouts.slice(0, 1);
  if (punchouts.length === 0) return null;

  return (
    <RowGroup>
      {visiblePunchouts.map(({ id, supplier, supplierTotal, returnedAt }) => (
        <MenuRow
          key={id}
          icon="cart"
          tint="orange"
          label={t('punchout.cartToReview')}
          description={`${supplier.name}\n${joinParts(formatMoney(supplierTotal), returnedAt && formatElapsedTime(returnedAt))}`}
          onPress={() => navigation.navigate('PunchoutReview', { punchoutId: id })}
        />
      ))}
      {visiblePunchouts.length < punchouts.length && (
        <View className="py-4">
          <LinkButton
            label={t('punchout.showAllCarts', { cartCount: punchouts.length })}
            onPress={allCarts.open}
          />
        </View>
      )}
    </RowGroup>
  );
}
