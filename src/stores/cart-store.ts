import type { SourcedItem } from '@/api/generated';
import { MAX_CART_BYTES } from '@/constants/storage-limits';
import { countJsonBytes } from '@/lib/byte-limit';
import { type CartLine, countUnits, createCartLine, resizeCartLine } from '@/lib/cart-lines';
import { createDraft, type Draft } from '@/lib/drafts';
import { i18n } from '@/lib/i18n';

import { presentToast } from './active-toast';
import { createPerUserStore } from './per-user-stores';

/** The draft that is being edited. */
export const useCartStore = createPerUserStore<Draft>('cart', createDraft);

/** Skips supplier lines, whose quantity is changed only in the cart. */
function findItemLine(cart: Draft, itemId: string): CartLine | undefined {
  return cart.lines.find((line) => line.itemId === itemId && line.source !== 'punchout');
}

export function useItemCartLine(itemId: string): CartLine | undefined {
  return useCartStore((cart) => findItemLine(cart, itemId));
}

export function updateCart(changes: Partial<Draft>): void {
  useCartStore.setState(changes);
}

export function clearCart(): void {
  useCartStore.setState(createDraft());
}

/** Returns whether `lines` were stored. Past MAX_CART_BYTES, the cart is unchanged and a toast says why. */
export function setCartLines(lines: CartLine[]): boolean {
  if (countJsonBytes(lines) > MAX_CART_BYTES) {
    presentToast({ message: i18n.t('errors.cart_limit_reached'), tone: 'error' });
    return false;
  }
  useCartStore.setState({ lines });
  return true;
}

/** Inserts `line` at `lineIndex`, by default at the end. Returns false when the cart is full. */
export function insertCartLine(line: CartLine, lineIndex = Infinity): boolean {
  const { lines } = useCartStore.getState();
  return setCartLines([...lines.slice(0, lineIndex), line, ...lines.slice(lineIndex)]);
}

export function updateCartLine(lineId: string, changes: Partial<CartLine>): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines.map((line) => (line.id === lineId ? { ...line, ...changes, id: lineId } : line)),
  }));
}

export function removeCartLine(lineId: string): void {
  useCartStore.setState(({ lines }) => ({ lines: lines.filter((line) => line.id !== lineId) }));
}

/** Sets the cart's quantity of `item`, in its unit of measure. Returns false when the cart is full. */
export function setItemQty(item: SourcedItem, unitQty: number): boolean {
  const line = findItemLine(useCartStore.getState(), item.id);
  if (!line) return insertCartLine(createCartLine(item, unitQty));
  updateCartLine(line.id, resizeCartLine(item, line, unitQty));
  return true;
}

/**
 * Adds one unit of `item`, or one pack from a source that sells packs.
 * Returns the new unit count, which is 0 when the cart is full.
 */
export function incrementItemQty(item: SourcedItem): number {
  const countItemUnits = () => {
    const line = findItemLine(useCartStore.getState(), item.id);
    return line ? countUnits(line) : 0;
  };
  setItemQty(item, countItemUnits() + 1);
  return countItemUnits();
}
