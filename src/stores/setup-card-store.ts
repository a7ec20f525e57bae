import { createPerUserStore } from './per-user-stores';

/** Whether the administrator has hidden Home's set-up card. The checklist stays on the Admin screen. */
export const useSetupCardStore = createPerUserStore('setup-card', () => ({ isHidden: false }));
