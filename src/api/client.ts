import { type AxiosError, type AxiosResponse, isCancel } from 'axios';

import { ApiError, hasErrorCode } from '@/lib/api-error';
import { useConnectionStore } from '@/stores/connection-store';
import { useSessionStore } from '@/stores/session-store';

import type { ErrorResponse } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed download has its JSON body as bytes, because of its `responseType`. */
function readErrorBody({ config, headers, data }: AxiosResponse): ErrorResponse | undefined {
  const isEncodedJson =
    config.responseType === 'arraybuffer' && String(headers['content-type']).startsWith('application/json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function createApiError({ response, message }: AxiosError): ApiError {
  const body = response && readErrorBody(response);
  if (!body?.code) return new ApiError('unreachable', message);
  return new ApiError(body.code, body.message, body.details, response?.status);
}

function recordResponse(response: AxiosResponse): AxiosResponse {
  useConnectionStore.setState({ unreachableError: null });
  return response;
}

/** Configures the axios instance that the generated request functions use. */
export function configureClient(apiUrl: string, onSessionRefused: (error: ApiError) => void): void {
  const getToken = () => useSessionStore.getState().token ?? undefined;
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });

  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(recordResponse, (axiosError: AxiosError<ErrorResponse>) => {
    const error = createApiError(axiosError);
    const isCurrentSession = axiosError.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (
      isCurrentSession &&
      hasErrorCode(error, 'unauthenticated', 'user_inactive', 'business_unit_inactive')
    ) {
      onSessionRefused(error);
    }
    if (!isCancel(axiosError)) {
      useConnectionStore.setState({ unreachableError: error.code === 'unreachable' ? error : null });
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
