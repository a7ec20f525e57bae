export default {
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: ['@hey-api/typescript', '@hey-api/sdk', { name: '@hey-api/client-axios', throwOnError: true }],
};
