import {
  AxiosError,
  CanceledError,
  create,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { useConnectivityStore } from '@/store/connectivity';
import { endSession, getSessionToken } from '@/store/session';

import { convertAxiosError, isConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends the session's bearer token and rejects with an ApiError. `registerApp` sets its base URL. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorizationHeader(): string | undefined {
  const token = getSessionToken();
  return token === null ? undefined : `Bearer ${token}`;
}

function addAuthorizationHeader(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  useConnectivityStore.setState({ isApiReachable: true });
  const sentHeader = response.config.headers.Authorization;
  const currentHeader = getAuthorizationHeader();
  if (sentHeader && currentHeader && sentHeader !== currentHeader) {
    throw new CanceledError(`The session changed before ${response.config.url} was answered`);
  }
  return response;
}

function handleError(error: unknown): never {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
  const apiError = convertAxiosError(error);
  useConnectivityStore.setState({ isApiReachable: !isConnectionError(apiError) });
  if (apiError.status === 401 && error.config?.headers.Authorization === getAuthorizationHeader()) endSession();
  throw apiError;
}

// Synchronous, so that a request carries the token of the account that was signed in when it was made.
apiClient.interceptors.request.use(addAuthorizationHeader, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleError);
