import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { Problem } from '@/api/generated';
import { addFailedRequest } from '@/stores/offline-store';
import { expireSession, useSessionStore } from '@/stores/session-store';
import { ApiError, isNetworkError } from '@/utils/api-error';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A write that fails for lack of a network rejects at once, without the offline screen. */
    isBackground?: boolean;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
}

function toApiError({ response, code }: AxiosError): ApiError {
  if (code === AxiosError.ETIMEDOUT) return new ApiError({ code: 'request_timeout' });
  if (!response?.status) return new ApiError({ code: 'network_unreachable' });
  if (isProblem(response.data)) return new ApiError(response.data);

  // A proxy in front of the API answers without problem details.
  const { status } = response;
  return new ApiError({
    code: status === 413 ? 'request_too_large' : 'service_unavailable',
    status,
  });
}

/** Keeps a write pending while the offline screen is open, so that its caller resumes on Retry. */
function waitForRetry(config: AxiosRequestConfig, networkError: ApiError): Promise<AxiosResponse> {
  return new Promise((resolve, reject) => {
    const failedRequest = { retry: resendRequest, cancel: () => reject(networkError) };

    async function resendRequest() {
      try {
        resolve(await httpClient.request({ ...config, isBackground: true }));
      } catch (error) {
        if (isNetworkError(error)) addFailedRequest(failedRequest);
        else reject(error);
      }
    }

    addFailedRequest(failedRequest);
  });
}

function handleFailure(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || !error.config) throw error;
  const { config } = error;
  const apiError = toApiError(error);
  if (isCancel(error)) throw error;

  // A late response to an earlier session's request must not end the current session.
  const isCurrentSession = config.headers.Authorization === getAuthorizationHeader();
  if (apiError.status === 401 && isCurrentSession) expireSession();

  // The query client handles reads, because only it can tell a first load from a refetch.
  const isForegroundWrite = config.method !== 'get' && !config.isBackground;
  if (isNetworkError(apiError) && isForegroundWrite) return waitForRetry(config, apiError);
  throw apiError;
}

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

httpClient.interceptors.response.use(undefined, handleFailure);
