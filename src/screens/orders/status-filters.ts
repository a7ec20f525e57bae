import type { OrderStatus } from '@/api/generated';
import { OPEN_STATUSES } from '@/constants/order-statuses';

/** The chips of the Orders screen. An empty list selects every status. */
export const STATUS_FILTERS = [
  { name: 'all', statuses: [] },
  { name: 'open', statuses: OPEN_STATUSES },
  { name: 'pending', statuses: ['pending_approval'] },
  { name: 'approved', statuses: ['approved'] },
  { name: 'ordered', statuses: ['ordered'] },
  { name: 'partial', statuses: ['partially_delivered'] },
  { name: 'delivered', statuses: ['delivered'] },
  { name: 'rejected', statuses: ['rejected'] },
  { name: 'cancelled', statuses: ['cancelled'] },
] as const satisfies { name: string; statuses: OrderStatus[] }[];

export type StatusFilter = (typeof STATUS_FILTERS)[number]['name'];
