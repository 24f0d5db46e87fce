import { AxiosError } from 'axios';
import { t } from 'i18next';
import * as z from 'zod';

export type ApiErrorKind = 'unreachable' | 'timeout' | 'server';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});
const fieldErrorsSchema = z.record(z.string(), z.string()).catch({});

/** A failed request. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;
  readonly details: Record<string, unknown>;

  constructor(
    kind: ApiErrorKind,
    message: string,
    response?: { status: number; code: string; details?: Record<string, unknown> | null },
  ) {
    super(message);
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.code;
    this.details = response?.details ?? {};
  }

  /** Messages by field path, such as `variants.0.sku`. */
  get fieldErrors(): Record<string, string> {
    return fieldErrorsSchema.parse(this.details.fields);
  }

  /** True when the server gave no answer, so the same request can be sent again. */
  get isConnectionFailure(): boolean {
    return this.kind !== 'server';
  }
}

export function convertAxiosError(error: AxiosError): ApiError {
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', t('errors.timeout'));
  }
  const body = errorBodySchema.safeParse(error.response?.data);
  // A response in any other format came from a proxy or a captive portal, not from the server.
  if (!error.response || !body.success) {
    return new ApiError('unreachable', t('errors.unreachable'));
  }
  return new ApiError('server', body.data.message, { ...body.data, status: error.response.status });
}

/** Returns text that is safe to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('errors.unexpected');
}
