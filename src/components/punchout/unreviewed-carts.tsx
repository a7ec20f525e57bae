import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '@/api/paged-query';
import { useUnreviewedPunchoutsQuery } from '@/api/punchout';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

/** The newest returned carts that the user has not reviewed. It renders nothing without one. */
export function UnreviewedCarts({ maxCount = 1 }: { maxCount?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatElapsedTime } = useLocaleFormat();
  const punchouts = flattenPages(useUnreviewedPunchoutsQuery().data).slice(0, maxCount);
  if (punchouts.length === 0) return null;

  return (
    <RowGroup>
      {punchouts.map(({ id, supplier, supplierTotal, returnedAt }) => (
        <MenuRow
          key={id}
          icon="cart"
          tint="orange"
          label={t('punchout.cartToReview')}
          description={joinParts(
            supplier.name,
            formatMoney(supplierTotal),
            returnedAt && formatElapsedTime(returnedAt),
          )}
          onPress={() => navigation.navigate('PunchoutReview', { punchoutId: id })}
        />
      ))}
    </RowGroup>
  );
}
