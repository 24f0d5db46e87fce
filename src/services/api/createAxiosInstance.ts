import { type AxiosAdapter, type AxiosInstance, create, isAxiosError, isCancel } from 'axios';

import { convertAxiosError } from './ApiError';
import { createIdempotencyKeys } from './idempotencyKeys';

export const REQUEST_TIMEOUT_MS = 15_000;
const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

interface AxiosInstanceOptions {
  adapter?: AxiosAdapter;
  generateId(): string;
  /** Called when the server rejects `token`, with its explanation. */
  onUnauthorized(token: string, message: string): void;
  /** Called when the server refuses a request for lack of a role or grant. */
  onForbidden(): void;
}

export function createAxiosInstance(options: AxiosInstanceOptions): AxiosInstance {
  const idempotencyKeys = createIdempotencyKeys(options.generateId);
  const instance = create({
    // Expo's fetch rejects React Native's file descriptors; XMLHttpRequest accepts them.
    adapter: options.adapter ?? 'xhr',
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  instance.interceptors.request.use((request) => {
    const { method = 'get', url = '', headers } = request;
    if (method !== 'get' && headers.has('Authorization')) {
      const key = idempotencyKeys.acquireKey({ method, url, body: request.data });
      headers.set(IDEMPOTENCY_KEY_HEADER, key);
    }
    return request;
  });

  instance.interceptors.response.use(
    (response) => {
      idempotencyKeys.releaseKey(response.config.headers.get(IDEMPOTENCY_KEY_HEADER));
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || isCancel(error)) throw error;

      const apiError = convertAxiosError(error);
      const headers = error.config?.headers;
      if (!apiError.isConnectionFailure) {
        idempotencyKeys.releaseKey(headers?.get(IDEMPOTENCY_KEY_HEADER));
      }
      const authorization = headers?.get('Authorization');
      if (apiError.status === 401 && typeof authorization === 'string') {
        options.onUnauthorized(authorization.replace('Bearer ', ''), apiError.message);
      }
      if (apiError.status === 403) options.onForbidden();
      throw apiError;
    },
  );

  return instance;
}
