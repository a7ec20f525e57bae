import type { PropsWithChildren } from 'react';

import { ScreenList } from '@/components/ui/screen-list';
import { useCartStore } from '@/stores/cart-store';

import { CartLineRow } from './cart-line-row';

/**
 * The cart's lines in one virtualized card, followed by `children`, which stay mounted and can take focus.
 * It subscribes to the lines itself, so that a quantity change does not render the screen.
 */
export function CartLineList({
  onChangeSource,
  children,
}: PropsWithChildren<{ onChangeSource: (lineId: string) => void }>) {
  const lines = useCartStore((cart) => cart.lines);
  return (
    <ScreenList
      isGrouped
      items={lines}
      getKey={(line) => line.id}
      renderItem={(line) => <CartLineRow line={line} onChangeSource={onChangeSource} />}
      footer={children}
    />
  );
}
