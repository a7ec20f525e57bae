import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';

import { readBody } from './client';
import {
  changePassword,
  type ChangePasswordRequest,
  type ForgotPasswordRequest,
  redeemPasswordCode,
  requestPasswordReset,
  type SetPasswordRequest,
} from './generated';
import { startSession } from './session';

export function useForgotPasswordMutation(): UseMutationResult<unknown, Error, ForgotPasswordRequest> {
  return useMutation({ mutationFn: (body) => readBody(requestPasswordReset({ body })) });
}

/** Redeems a reset or invitation code, which signs the user in. */
export function useSetPasswordMutation(): UseMutationResult<void, Error, SetPasswordRequest> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (body) => startSession(tokenStorage, await readBody(redeemPasswordCode({ body }))),
  });
}

export function useChangePasswordMutation(): UseMutationResult<unknown, Error, ChangePasswordRequest> {
  return useMutation({ mutationFn: (body) => readBody(changePassword({ body })) });
}
