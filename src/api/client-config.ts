import type { CreateClientConfig } from '@/api/generated/client.gen';
import { httpClient } from '@/api/http-client';
import { API_URL } from '@/config/environment';

/** The generated client calls this once; see `runtimeConfigPath` in openapi-ts.config.ts. */
export const createClientConfig: CreateClientConfig = (config) => ({
  ...config,
  axios: httpClient,
  baseURL: API_URL,
});
