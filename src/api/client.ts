import type { AxiosError } from 'axios';

import { ApiError, hasErrorCode } from '@/lib/api-error';
import { useSessionStore } from '@/stores/session-store';

import type { ErrorResponse } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

function createApiError({ response, message }: AxiosError<ErrorResponse | undefined>): ApiError {
  if (!response?.data?.code) return new ApiError('unreachable', message);
  return new ApiError(response.data.code, response.data.message, response.data.details, response.status);
}

/** Configures the axios instance that the generated request functions use. */
export function configureClient(apiUrl: string, onSessionRefused: (error: ApiError) => void): void {
  const getToken = () => useSessionStore.getState().token ?? undefined;
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });

  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (axiosError: AxiosError<ErrorResponse>) => {
    const error = createApiError(axiosError);
    const isCurrentSession = axiosError.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (
      isCurrentSession &&
      hasErrorCode(error, 'unauthenticated', 'user_inactive', 'business_unit_inactive')
    ) {
      onSessionRefused(error);
    }
    throw error;
  });
}

export async function readBody<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  return (await request).data;
}

/** Resolves an address that may be relative to the API, such as an item's `imageUrl`. */
export function resolveApiUrl(url: string): string {
  return client.instance.getUri({ baseURL: client.getConfig().baseURL, url });
}
