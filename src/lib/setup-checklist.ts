import type { SetupChecklist } from '@/api/generated';

export type SetupStep = keyof SetupChecklist;

export const SETUP_STEPS: SetupStep[] = [
  'hasSite',
  'hasStore',
  'hasSupplier',
  'hasItem',
  'hasStock',
  'hasOtherUser',
];

export function listRemainingSteps(checklist: SetupChecklist): SetupStep[] {
  return SETUP_STEPS.filter((step) => !checklist[step]);
}
