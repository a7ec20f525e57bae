import { randomUUID } from 'expo-crypto';

import { isRefusal } from '@/lib/api-error';
import { createPerUserStore, flushStore } from '@/stores/per-user-stores';

import { readBody } from './client';

/** The keys of requests whose outcome is unknown, by operation id. */
const pendingKeyStore = createPerUserStore<Record<string, string | undefined>>(
  'idempotency-keys',
  () => ({}),
);

/**
 * Sends a request under the Idempotency-Key stored for `operationId`. The key is on disk before the request
 * leaves and stays until the server accepts or refuses it, so a repeat after a lost response is applied once.
 */
export async function sendIdempotentRequest<Body>(
  operationId: string,
  sendRequest: (headers: { 'Idempotency-Key': string }) => Promise<{ data: Body }>,
): Promise<Body> {
  const key = pendingKeyStore.getState()[operationId] ?? randomUUID();
  pendingKeyStore.setState({ [operationId]: key });
  await flushStore(pendingKeyStore);

  try {
    const body = await readBody(sendRequest({ 'Idempotency-Key': key }));
    pendingKeyStore.setState({ [operationId]: undefined });
    return body;
  } catch (error) {
    if (isRefusal(error)) pendingKeyStore.setState({ [operationId]: undefined });
    throw error;
  }
}
