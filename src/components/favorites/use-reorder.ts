import { type ReorderSource, useRepriceMutation } from '@/api/favorites';
import { type CartFill, useCartFill } from '@/components/cart/use-cart-fill';
import { convertPricedLine } from '@/lib/cart-lines';
import { presentErrorToast } from '@/stores/active-toast';

interface Reorder {
  startReorder: () => void;
  isPending: boolean;
  /** The state of the CartFillSheet that the caller renders. */
  cartFill: CartFill;
}

/** Fills the cart with the lines of a favorite or a past order, at today's prices. */
export function useReorder(source: ReorderSource): Reorder {
  const { mutate, isPending } = useRepriceMutation(source);
  const cartFill = useCartFill();

  function startReorder(): void {
    mutate(undefined, {
      onSuccess: ({ lines, unavailableLines }) =>
        cartFill.fillCart({ lines: lines.map(convertPricedLine), unavailableLines }),
      onError: presentErrorToast,
    });
  }

  return { startReorder, isPending, cartFill };
}
