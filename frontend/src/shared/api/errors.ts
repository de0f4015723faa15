import { z } from 'zod';
import { i18n } from '../i18n';
import { en } from '../i18n/en';

const errorBodySchema = z.object({
  code: z.string(),
  detail: z.string().catch(''),
  values: z.array(z.string()).catch([]),
});

/** A failed request. `status` is null and `code` is "offline" when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  /** What the refusal refers to, such as field names or dates. */
  readonly values: string[];

  constructor(status: number | null, body?: unknown) {
    const parsedBody = errorBodySchema.safeParse(body).data;
    const code = parsedBody?.code ?? getFallbackCode(status);
    super(`status=${status} code=${code} ${parsedBody?.detail ?? ''}`.trim());
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.values = parsedBody?.values ?? [];
  }

  /** For a response that was not parsed as JSON, such as an upload's. */
  static fromText(status: number, text: string): ApiError {
    try {
      return new ApiError(status, JSON.parse(text));
    } catch {
      return new ApiError(status);
    }
  }
}

/** A reverse proxy answers with its own body, which has no `code`. */
function getFallbackCode(status: number | null): string {
  if (status === null) return 'offline';
  return status === 413 ? 'request_too_large' : 'unknown';
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isOfflineError(error: unknown): boolean {
  return getErrorCode(error) === 'offline';
}

export function isForbiddenError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status === null || status === 408 || status === 429 || status >= 500;
}

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return Object.hasOwn(en.errors, code);
}

/** The user's wording for an error code, from the `errors` sections of the i18n resources. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
