import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/api/client';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  route: string;
  /** The query parameters, as passed to axios. */
  params: Record<string, unknown>;
  body: Record<string, unknown> | undefined;
  authorization: string | undefined;
}

type Responder = (request: RecordedRequest) => unknown;

class Failure {
  constructor(
    readonly status: number | null,
    readonly code: string,
  ) {}
}

export const apiError = (status: number, code: string) => new Failure(status, code);
export const networkError = () => new Failure(null, AxiosError.ERR_NETWORK);
export const timeoutError = () => new Failure(null, AxiosError.ECONNABORTED);
export const pendingResponse = () => new Promise<never>(() => undefined);

const responders = new Map<string, Responder>();
const requests: RecordedRequest[] = [];

/** Answers `route` with a body, a failure, a promise of either, or a function of the request that returns one. */
export function mockApi(route: Route, response: Responder | object | null = null) {
  responders.set(route, typeof response === 'function' ? (response as Responder) : () => response);
}

export function getRequests(route: Route) {
  return requests.filter((request) => request.route === route);
}

async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request = {
    route: `${config.method?.toUpperCase()} ${config.url?.split('?')[0]}`,
    params: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    authorization: config.headers.Authorization as string | undefined,
  };
  requests.push(request);
  const responder = responders.get(request.route) ?? (() => apiError(404, 'route_not_mocked'));
  const result = await responder(request);
  const response = { config, headers: {}, statusText: '', status: 200, data: result };
  if (!(result instanceof Failure)) return response;
  const { status, code } = result;
  const message = `${request.route} failed with ${code}`;
  throw new AxiosError(
    message,
    code,
    config,
    null,
    status === null ? undefined : { ...response, status, data: { code, message } },
  );
}

export function resetMockApi() {
  responders.clear();
  requests.length = 0;
  apiClient.defaults.adapter = answerRequest;
}
