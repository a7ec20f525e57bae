import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { UnavailableLine } from '@/api/generated';
import { type Disclosure, useDisclosure } from '@/hooks/use-disclosure';
import { type CartLine, mergeCartLines } from '@/lib/cart-lines';
import { setCartLines, useCartStore } from '@/stores/cart-store';

export interface CartFillRequest {
  lines: CartLine[];
  /** Requested lines that cannot be ordered. The user sees them before the cart changes. */
  unavailableLines?: UnavailableLine[];
}

export interface CartFill {
  fillCart: (request: CartFillRequest) => void;
  /** The request that `sheet` asks about. */
  request: CartFillRequest;
  sheet: Disclosure;
  addLines: () => void;
  replaceLines: () => void;
}

/**
 * Puts several lines into the cart, then calls `onFilled`, which by default opens the cart.
 * Render a CartFillSheet with the result: it asks first when the cart has lines or some are unavailable.
 */
export function useCartFill(onFilled?: () => void): CartFill {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [request, setRequest] = useState<CartFillRequest>({ lines: [] });

  function storeLines(lines: CartLine[]): void {
    sheet.close();
    if (!setCartLines(lines)) return;
    if (onFilled) {
      onFilled();
    } else {
      navigation.navigate('Cart');
    }
  }

  function fillCart(newRequest: CartFillRequest): void {
    if (useCartStore.getState().lines.length > 0 || newRequest.unavailableLines?.length) {
      setRequest(newRequest);
      sheet.open();
    } else {
      storeLines(newRequest.lines);
    }
  }

  return {
    fillCart,
    request,
    sheet,
    addLines: () => storeLines(mergeCartLines(useCartStore.getState().lines, request.lines)),
    replaceLines: () => storeLines(request.lines),
  };
}
