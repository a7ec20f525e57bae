import { createPerUserStore } from './per-user-stores';

/** The work order of the last use on this device. The server's recent list has only those of orders. */
export const useLastWorkOrderStore = createPerUserStore<{ workOrderNo: string | null }>(
  'last-work-order',
  () => ({
    workOrderNo: null,
  }),
);
