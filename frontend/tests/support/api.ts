import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../../src/shared/api/client';
import { ApiError } from '../../src/shared/api/errors';
import type { Method, Path, RequestParameters, ResponseBody } from '../../src/shared/api/types';
import { device } from './adapters';

type StubRequest<M extends Method, P extends Path<M>> = Required<RequestParameters<M, P>> & {
  token: string | undefined;
};
type StubResult<M extends Method, P extends Path<M>> = ResponseBody<M, P> | ArrayBuffer | ApiError;
type StubHandler<M extends Method, P extends Path<M>> = (
  request: StubRequest<M, P>,
) => StubResult<M, P> | Promise<StubResult<M, P>>;

let routes: { method: string; pattern: RegExp; handler: jest.Mock }[] = [];

/**
 * Answers a route with a body, an `ApiError` or a function that returns either. The latest stub
 * wins. Returns a mock that is called with each request's `{ path, query, body, token }`.
 */
export function stubRoute<M extends Method, P extends Path<M>>(
  method: M,
  template: P,
  response: StubResult<M, P> | StubHandler<M, P>,
) {
  const handler = jest.fn(
    typeof response === 'function' ? (response as StubHandler<M, P>) : () => response,
  );
  const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  routes.unshift({ method, pattern, handler });
  return handler;
}

/** An error response for `stubRoute`. */
export function createApiError(status: number, code: string, values: string[] = []) {
  return new ApiError(status, { code, values });
}

/** A request that gets no response, for `stubRoute`. */
export function createNetworkError() {
  return new ApiError(null);
}

async function getStubResult(config: InternalAxiosRequestConfig): Promise<unknown> {
  if (!device.isConnected) return createNetworkError();
  const url = config.url ?? '';
  const route = routes.find(({ method, pattern }) => method === config.method && pattern.test(url));
  if (!route) return createApiError(404, 'not_found');
  return route.handler({
    path: { ...route.pattern.exec(url)?.groups },
    query: config.params ?? {},
    body: config.data === undefined ? undefined : JSON.parse(config.data),
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  });
}

/** Replaces axios's transport, so that the real client runs and no request leaves the process. */
export function resetApiStubs() {
  routes = [];
  httpClient.defaults.adapter = async (config) => {
    const result = await getStubResult(config);
    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof ApiError)) return { ...response, status: 200, data: result };
    if (result.status === null) throw new AxiosError('No response', AxiosError.ERR_NETWORK, config);
    const body = { code: result.code, detail: '', values: result.values };
    const isBinary = config.responseType === 'arraybuffer';
    throw new AxiosError(result.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
      ...response,
      status: result.status,
      data: isBinary ? Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer : body,
    });
  };
}
