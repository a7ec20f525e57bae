import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useCartStore } from '@/stores/cart-store';

import type { CartFill } from './use-cart-fill';

function selectPrompt(newLineCount: number, cartLineCount: number) {
  if (newLineCount === 0) return 'allUnavailable';
  return cartLineCount > 0 ? 'addOrReplace' : 'someUnavailable';
}

export function CartFillSheet({ cartFill }: { cartFill: CartFill }) {
  const { t } = useTranslation();
  const { request, sheet, addLines, replaceLines } = cartFill;
  const cartLineCount = useCartStore((cart) => cart.lines.length);
  const prompt = selectPrompt(request.lines.length, cartLineCount);

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t(`cart.fill.${prompt}.title`)}
      description={t(`cart.fill.${prompt}.description`)}
    >
      {request.unavailableLines?.map(({ description, reason }, index) => (
        <Notice key={index} tone="warning" message={t(`cart.fill.reasons.${reason}`, { description })} />
      ))}
      {prompt === 'allUnavailable' ? (
        <Button variant="secondary" label={t('common.close')} onPress={sheet.close} />
      ) : (
        <Button label={t('cart.fill.add')} disabled={!sheet.isOpen} onPress={addLines} />
      )}
      {prompt === 'addOrReplace' && (
        <Button
          variant="secondary"
          label={t('cart.fill.replace')}
          disabled={!sheet.isOpen}
          onPress={replaceLines}
        />
      )}
    </Sheet>
  );
}
