import Big from 'big.js';

/** Predicts the server's decision, for the cart's hint. A limit of 0 approves nothing. */
export function predictApproval(
  total: string,
  autoApproveLimit: string,
): 'automatic' | 'overLimit' | 'required' {
  if (Big(autoApproveLimit).eq(0)) return 'required';
  return Big(total).lte(autoApproveLimit) ? 'automatic' : 'overLimit';
}
