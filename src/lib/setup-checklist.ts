import type { SetupChecklist } from '@/api/generated';

export const SETUP_STEPS = ['hasSite', 'hasStore', 'hasOtherUser'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function listRemainingSteps(checklist: SetupChecklist): SetupStep[] {
  return SETUP_STEPS.filter((step) => !checklist[step]);
}
