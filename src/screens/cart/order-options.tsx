import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { MenuRow, SwitchRow } from '@/components/ui/menu-row';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatIsoDate } from '@/lib/dates';
import { updateCart, useCartStore } from '@/stores/cart-store';

/** The order's optional fields, collapsed until one is needed. */
export function OrderOptions() {
  const { t } = useTranslation();
  const section = useDisclosure();
  const neededBy = useCartStore((cart) => cart.neededBy);
  const urgent = useCartStore((cart) => cart.urgent);
  const note = useCartStore((cart) => cart.note);

  if (!section.isOpen && !neededBy && !urgent && !note) {
    return (
      <RowGroup>
        <MenuRow
          icon="settings"
          tint="grey"
          label={t('cart.options')}
          description={t('cart.optionsHint')}
          onPress={section.open}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="urgent"
          tint="rose"
          label={t('orders.urgent')}
          isOn={urgent}
          onChange={(isOn) => updateCart({ urgent: isOn })}
        />
      </RowGroup>
      <DateField
        label={t('orders.neededBy')}
        value={neededBy}
        minimumDate={formatIsoDate(new Date())}
        onChange={(date) => updateCart({ neededBy: date })}
      />
      <TextField
        label={t('orders.note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onFocus={section.open}
        onChangeText={(text) => updateCart({ note: text })}
      />
    </>
  );
}
