import type { SourcedItem } from '@/api/generated';
import { type CartLine, countUnits, createCartLine, resizeCartLine } from '@/lib/cart-lines';
import { createDraft, type Draft } from '@/lib/drafts';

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

export function addCartLines(newLines: CartLine[]): void {
  useCartStore.setState(({ lines }) => ({ lines: [...lines, ...newLines] }));
}

export function updateCartLine(lineId: string, changes: Partial<CartLine>): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines.map((line) => (line.id === lineId ? { ...line, ...changes, id: lineId } : line)),
  }));
}

export function removeCartLine(lineId: string): void {
  useCartStore.setState(({ lines }) => ({ lines: lines.filter((line) => line.id !== lineId) }));
}

/** Sets the cart's quantity of `item`, in its unit of measure. */
export function setItemQty(item: SourcedItem, unitQty: number): void {
  const line = findItemLine(useCartStore.getState(), item.id);
  if (line) {
    updateCartLine(line.id, resizeCartLine(item, line, unitQty));
  } else {
    addCartLines([createCartLine(item, unitQty)]);
  }
}

/** Adds one unit of `item`, or one pack from a source that sells packs, and returns the new unit count. */
export function incrementItemQty(item: SourcedItem): number {
  const countItemUnits = () => {
    const line = findItemLine(useCartStore.getState(), item.id);
    return line ? countUnits(line) : 0;
  };
  setItemQty(item, countItemUnits() + 1);
  return countItemUnits();
}
