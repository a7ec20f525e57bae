import type { OrderStatus } from '@/api/generated';

import type { IconName } from './icons';

const BLACK = '#000000';
const WHITE = '#ffffff';

export const OPEN_STATUSES: OrderStatus[] = [
  'pending_approval',
  'approved',
  'ordered',
  'partially_delivered',
];

/** Badge colors, which are the same in both color schemes. */
export const STATUS_STYLES: Record<OrderStatus, { backgroundColor: string; color: string; icon: IconName }> =
  {
    draft: { backgroundColor: '#e4e4e7', color: BLACK, icon: 'draft' },
    pending_approval: { backgroundColor: '#fde047', color: BLACK, icon: 'clock' },
    approved: { backgroundColor: '#bbf7d0', color: BLACK, icon: 'check' },
    partially_delivered: { backgroundColor: '#fdba74', color: BLACK, icon: 'partial' },
    ordered: { backgroundColor: '#1d4ed8', color: WHITE, icon: 'truck' },
    delivered: { backgroundColor: '#166534', color: WHITE, icon: 'checkAll' },
    rejected: { backgroundColor: '#be123c', color: WHITE, icon: 'close' },
    cancelled: { backgroundColor: '#52525b', color: WHITE, icon: 'block' },
  };
