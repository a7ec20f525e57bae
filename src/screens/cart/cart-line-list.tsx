import type { PropsWithChildren } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ScreenList } from '@/components/ui/screen-list';
import { useCartStore } from '@/stores/cart-store';

import { CartLineRow } from './cart-line-row';

interface CartLineListProps {
  onChangeSource: (lineId: string) => void;
}

/** It subscribes to its own line, so that a quantity change does not render the list. */
function SubscribedCartLineRow({ lineId, onChangeSource }: CartLineListProps & { lineId: string }) {
  const line = useCartStore((cart) => cart.lines.find(({ id }) => id === lineId));
  // A removed line is missing until the list unmounts its row.
  return line ? <CartLineRow line={line} onChangeSource={onChangeSource} /> : null;
}

/** The cart's lines in one virtualized card, followed by `children`, which stay mounted and can take focus. */
export function CartLineList({ onChangeSource, children }: PropsWithChildren<CartLineListProps>) {
  const lineIds = useCartStore(useShallow((cart) => cart.lines.map(({ id }) => id)));
  return (
    <ScreenList
      isGrouped
      items={lineIds}
      getKey={(lineId) => lineId}
      renderItem={(lineId) => <SubscribedCartLineRow lineId={lineId} onChangeSource={onChangeSource} />}
      footer={children}
    />
  );
}
