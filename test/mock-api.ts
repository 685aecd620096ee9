import { AxiosError, type AxiosRequestConfig, type InternalAxiosRequestConfig } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { ErrorCode, FieldError, Problem } from '@/api/generated';
import { httpClient } from '@/api/http-client';

const REGISTRATION_METHODS = {
  GET: 'onGet',
  POST: 'onPost',
  PUT: 'onPut',
  PATCH: 'onPatch',
  DELETE: 'onDelete',
} as const;

/** A method and an OpenAPI path, such as `GET /listings/{id}`. */
type Endpoint = `${keyof typeof REGISTRATION_METHODS} /${string}`;

type ApiRequest = { path: string; query: Record<string, string>; body: unknown };

type Reply = [status: number, body?: unknown];

/** A request without a mock receives a 404. */
export const apiMock = new AxiosMockAdapter(httpClient);

function toApiRequest({ url = '', data }: AxiosRequestConfig): ApiRequest {
  const { pathname, searchParams } = new URL(url);
  const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
  return { path: pathname, query: Object.fromEntries(searchParams), body };
}

/** Replaces the endpoint's earlier mock. Returns a spy that is called with each request. */
function mockEndpoint(
  endpoint: Endpoint,
  reply: (request: ApiRequest, config: AxiosRequestConfig) => Promise<Reply>,
) {
  const [method, path] = endpoint.split(' ') as [keyof typeof REGISTRATION_METHODS, string];
  const urlPattern = new RegExp(`^http://[^/]+${path.replace(/{\w+}/g, '[^/?]+')}(\\?|$)`);
  const requestSpy = jest.fn<void, [ApiRequest]>();

  apiMock[REGISTRATION_METHODS[method]](urlPattern).reply((config) => {
    const request = toApiRequest(config);
    requestSpy(request);
    return reply(request, config);
  });
  return requestSpy;
}

export function mockApi<Body>(
  endpoint: Endpoint,
  body?: Body | ((request: ApiRequest) => Body | Promise<Body>),
) {
  return mockEndpoint(endpoint, async (request) => [
    200,
    body instanceof Function ? await body(request) : body,
  ]);
}

type ProblemOptions = Partial<Pick<Problem, 'status' | 'parameters'>> & {
  errors?: (Omit<FieldError, 'parameters'> & Partial<FieldError>)[];
};

export function mockApiProblem(
  endpoint: Endpoint,
  code: ErrorCode,
  { status = 422, parameters = {}, errors = [] }: ProblemOptions = {},
) {
  const fieldErrors = errors.map((fieldError) => ({ parameters: {}, ...fieldError }));
  const problem: Problem = {
    title: code,
    detail: code,
    status,
    code,
    parameters,
    errors: fieldErrors,
  };
  return mockEndpoint(endpoint, async () => [status, problem]);
}

export function mockApiNetworkError(endpoint: Endpoint, code: string = AxiosError.ERR_NETWORK) {
  return mockEndpoint(endpoint, (_request, config) =>
    Promise.reject(new AxiosError(code, code, config as InternalAxiosRequestConfig)),
  );
}

/** The request never completes, which holds a screen in its loading state. */
export function mockApiPending(endpoint: Endpoint) {
  return mockEndpoint(endpoint, () => new Promise(() => {}));
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
