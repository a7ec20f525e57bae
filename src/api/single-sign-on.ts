import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { authorizeInBrowser } from '@/lib/sso-authorization';
import { useServices } from '@/providers/services-context';

import { readBody } from './client';
import { exchangeSsoCode, getSignInOptions, type SignInOptions } from './generated';
import { startSession } from './session';

const OPTIONS_RETRY_DELAY_MS = 5000;

/** Retries until it succeeds, because the sign-in screen has no error state for it. */
export function useSignInOptionsQuery(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['sign-in-options'],
    queryFn: ({ signal }) => readBody(getSignInOptions({ signal })),
    refetchInterval: ({ state }) => (state.data ? false : OPTIONS_RETRY_DELAY_MS),
  });
}

export function useSingleSignOnMutation(): UseMutationResult<void, Error, string> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (startUrl) => {
      const body = await authorizeInBrowser(startUrl);
      await startSession(tokenStorage, await readBody(exchangeSsoCode({ body })));
    },
  });
}
