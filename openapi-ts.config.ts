import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/services/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/sdk',
    // Forms reuse the named schemas, so that each input's rules are declared once.
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
