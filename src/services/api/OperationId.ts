import type * as operations from './generated/sdk.gen';

/** The operationId of any route in the OpenAPI file. */
export type OperationId = keyof typeof operations;
