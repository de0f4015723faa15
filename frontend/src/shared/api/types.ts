import type { components, paths } from './schema';

/** The server's models, such as `Schemas['MessageResponse']`. */
export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `M`. */
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : undefined;

type UrlParameters<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyParameter<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : never;

/** The `path`, `query` and `body` of a route. */
export type RequestParameters<M extends Method, P extends Path<M>> = UrlParameters<paths[P][M]> &
  BodyParameter<paths[P][M]>;

export type ResponseBody<M extends Method, P extends Path<M>> = paths[P][M] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
