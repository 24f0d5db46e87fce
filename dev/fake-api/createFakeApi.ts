import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { OperationId } from '@/services/api/OperationId';

import { defaultHandlers } from './handlers';
import { FakeHttpError } from './helpers';
import { findOperationId } from './operations';
import { createDefaultRows, type FakeRows } from './rows';
import type { FakeFailure, FakeHandler, FakeHandlers, FakeRequest } from './types';

type AnyRequest = Record<keyof FakeRequest<OperationId>, unknown>;
type AnyHandler = (request: AnyRequest, rows: FakeRows) => unknown;

export type FakeApi = ReturnType<typeof createFakeApi>;

const cloneAsJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

function readRequest(config: InternalAxiosRequestConfig): AnyRequest {
  // The generated client passes its typed options on to axios.
  const { path, query = {}, body } = config as Partial<AnyRequest>;
  return {
    path,
    query: cloneAsJson(query),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : body,
    headers: config.headers.toJSON(),
  };
}

function createAxiosError(failure: FakeFailure, config: InternalAxiosRequestConfig): AxiosError {
  if (failure === 'timeout') return new AxiosError(failure, AxiosError.ETIMEDOUT, config);
  if (failure === 'unreachable') return new AxiosError(failure, AxiosError.ERR_NETWORK, config);

  const { status, ...body } = failure;
  const response = {
    status,
    statusText: '',
    headers: {},
    config,
    data: { code: 'error', ...body },
  };
  return new AxiosError(failure.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** An in-memory API behind an axios adapter. It stores rows and applies no business rule. */
export function createFakeApi(initialRows: Partial<FakeRows> = {}) {
  const rows: FakeRows = { ...createDefaultRows(), ...initialRows };
  const handlers: FakeHandlers = { ...defaultHandlers };
  const requests: { operationId: OperationId; request: AnyRequest }[] = [];
  const queuedFailures = new Map<OperationId, FakeFailure[]>();
  const pendingResponses = new Map<OperationId, Promise<void>>();

  const adapter: AxiosAdapter = async (config) => {
    const operationId = findOperationId(config.method ?? 'get', config.url ?? '');
    if (!operationId) throw new Error(`no operation matches ${config.method} ${config.url}`);
    const request = readRequest(config);
    requests.push({ operationId, request });

    await pendingResponses.get(operationId);
    const failure = queuedFailures.get(operationId)?.shift();
    if (failure) throw createAxiosError(failure, config);

    const handler = handlers[operationId] as AnyHandler | undefined;
    if (!handler) throw new Error(`the fake API has no handler for ${operationId}`);
    try {
      const data = cloneAsJson(await handler(request, rows));
      return { data, status: 200, statusText: 'OK', headers: {}, config };
    } catch (error) {
      throw error instanceof FakeHttpError ? createAxiosError(error.response, config) : error;
    }
  };

  return {
    adapter,
    rows,

    /** Fails the operation's next request. Call it again to fail the one after. */
    failNextRequest(operationId: OperationId, failure: FakeFailure) {
      queuedFailures.set(operationId, [...(queuedFailures.get(operationId) ?? []), failure]);
    },

    /** Suspends the operation's responses until the returned function is called. */
    suspendResponses(operationId: OperationId): () => void {
      let resumeResponses = () => {};
      pendingResponses.set(operationId, new Promise((resolve) => (resumeResponses = resolve)));
      return resumeResponses;
    },

    setHandler<Id extends OperationId>(operationId: Id, handler: FakeHandler<Id>) {
      Object.assign(handlers, { [operationId]: handler });
    },

    getRequests<Id extends OperationId>(operationId: Id): FakeRequest<Id>[] {
      return requests
        .filter((entry) => entry.operationId === operationId)
        .map((entry) => entry.request as FakeRequest<Id>);
    },
  };
}
