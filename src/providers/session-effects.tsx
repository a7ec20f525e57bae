import { useProfileRefresh } from '@/api/profile';

/** Runs the background work of a signed-in session. It is mounted from sign-in to sign-out. */
export function SessionEffects(): null {
  useProfileRefresh();
  return null;
}
