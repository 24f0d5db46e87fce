import type * as sdk from '@/services/api/generated/sdk.gen';
import type { OperationId } from '@/services/api/OperationId';

import type { FakeRows } from './rows';

type Operation<Id extends OperationId> = (typeof sdk)[Id];
type Options<Id extends OperationId> = NonNullable<Parameters<Operation<Id>>[0]>;

export interface FakeRequest<Id extends OperationId> {
  path: Options<Id>['path'];
  query: NonNullable<Options<Id>['query']>;
  body: Options<Id>['body'];
  headers: Record<string, unknown>;
}

export type FakeResponse<Id extends OperationId> = Exclude<
  Awaited<ReturnType<Operation<Id>>>['data'],
  undefined
>;

export type FakeHandler<Id extends OperationId> = (
  request: FakeRequest<Id>,
  rows: FakeRows,
) => FakeResponse<Id> | Promise<FakeResponse<Id>>;

export type FakeHandlers = { [Id in OperationId]?: FakeHandler<Id> };

export interface ErrorResponse {
  status: number;
  code?: string;
  message: string;
  details?: Record<string, unknown>;
}

export type FakeFailure = ErrorResponse | 'unreachable' | 'timeout';
