import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewLine } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { describePacks } from '@/lib/units';

// A fractional quantity is shown as the supplier sent it.
const QTY_FORMAT = { maximumFractionDigits: 10 };

export function ReviewLineHeading({ line, trailing }: { line: ReviewLine; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { locale } = useLocaleFormat();
  const [item] = line.matchedItems;
  const packs =
    item && !line.problem ? describePacks(t, { qty: line.qty, packSize: item.packSize }) : undefined;

  return (
    <ItemHeading
      name={line.displayName || t('punchout.review.unnamedLine')}
      thumbnailUrl={item?.thumbnailUrl ?? null}
      caption={joinParts(
        line.supplierPartNo && t('punchout.review.supplierPart', { partNo: line.supplierPartNo }),
        packs ?? t('orders.qty', { qty: line.qty.toLocaleString(locale, QTY_FORMAT) }),
      )}
      trailing={trailing}
    />
  );
}
