import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import { setServerResponsive } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';
import { ApiError } from './errors';
import { recordServerDate } from './serverClock';
import type { Method, Path, RequestParameters, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const BINARY_TIMEOUT_MS = 90_000;
/** A GET that takes longer shows the offline banner over the cached data. */
const SLOW_REQUEST_MS = 8_000;

interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Replaces the current session's token. */
  token?: string;
}

type UntypedOptions = TransportOptions & { path?: object; query?: object; body?: unknown };

/** The options argument, which may be omitted when the route has no required parameter. */
type OptionsArgument<M extends Method, P extends Path<M>> =
  object extends RequestParameters<M, P>
    ? [options?: RequestParameters<M, P> & TransportOptions]
    : [options: RequestParameters<M, P> & TransportOptions];

// `indexes: null` serializes arrays as status=a&status=b, the form that FastAPI parses.
export const httpClient = create({ paramsSerializer: { indexes: null } });

axiosRetry(httpClient, {
  retries: 2,
  retryDelay: exponentialDelay,
  // The default condition also repeats writes. The outbox repeats those that are idempotent.
  retryCondition: (error) =>
    error.config?.method === 'get' && !isCancel(error) && isRetryableError(error),
});

let handleUnauthorized: () => void = () => {};

export function configureApiClient(options: { apiUrl: string; onUnauthorized: () => void }): void {
  httpClient.defaults.baseURL = options.apiUrl.replace(/\/+$/, '');
  handleUnauthorized = options.onUnauthorized;
}

/** The absolute URL of a server path, for the in-app browser, an image or a file transfer. */
export function getApiUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function getAuthorizationHeaders(token = getSessionToken()): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

/** Ends the session after a 401 for `token`. A late one for an earlier session is ignored. */
export function reportRejectedToken(token: string | undefined): void {
  if (token !== undefined && token === getSessionToken()) handleUnauthorized();
}

function expandPath(template: string, parameters: object = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

function convertToApiError(status: number, body: unknown): ApiError {
  return body instanceof ArrayBuffer
    ? ApiError.fromText(status, new TextDecoder().decode(body))
    : new ApiError(status, body);
}

async function executeRequest<Body>(
  config: AxiosRequestConfig & { url: string },
  { path, query, body, signal, timeoutMs, token = getSessionToken() }: UntypedOptions,
): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({
      ...config,
      url: expandPath(config.url, path),
      params: query,
      data: body,
      headers: getAuthorizationHeaders(token),
      timeout: timeoutMs ?? config.timeout,
      signal,
    });
    setServerResponsive(true);
    recordServerDate(response.headers.date);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response } = error;
    setServerResponsive(response !== undefined);
    if (response?.status === 401) reportRejectedToken(token);
    throw response ? convertToApiError(response.status, response.data) : new ApiError(null);
  }
}

/** Sends a JSON request, typed from the OpenAPI file. Rejects with an `ApiError`. */
export async function sendRequest<M extends Method, P extends Path<M>>(
  method: M,
  url: P,
  ...[options]: OptionsArgument<M, P>
): Promise<ResponseBody<M, P>> {
  // A request with its own timeout is expected to be slow, which says nothing about the network.
  const isUsuallyFast = method === 'get' && options?.timeoutMs === undefined;
  const slowTimer = isUsuallyFast
    ? setTimeout(() => setServerResponsive(false), SLOW_REQUEST_MS)
    : undefined;
  try {
    return await executeRequest({ method, url, timeout: REQUEST_TIMEOUT_MS }, options ?? {});
  } finally {
    clearTimeout(slowTimer);
  }
}

/** Like `sendRequest`, for a route that responds with a file. */
export function sendBinaryRequest<M extends Method, P extends Path<M>>(
  method: M,
  url: P,
  ...[options]: OptionsArgument<M, P>
): Promise<ArrayBuffer> {
  return executeRequest(
    { method, url, timeout: BINARY_TIMEOUT_MS, responseType: 'arraybuffer' },
    options ?? {},
  );
}
