import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', runtimeConfigPath: '../client-config', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    { name: '@hey-api/sdk', auth: false },
    { name: 'zod', requests: false, responses: false },
  ],
});
