import type { SupplierListEntry } from '@/api/generated';

/** Returns how the server sends the supplier's purchase orders. */
export function getOrderChannel({ orderUrl, orderEmail }: SupplierListEntry): 'cxml' | 'email' | 'none' {
  if (orderUrl) return 'cxml';
  return orderEmail ? 'email' : 'none';
}
