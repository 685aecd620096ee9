const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const developmentImports = {
  regex: '^(@/test/|(\\.\\./)+(dev|test|e2e)/|\\./(dev|test|e2e)/)',
  message: 'Release code must not import from dev/, test/ or e2e/.',
};
const iconBarrelImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel doubles the module count.',
};
const dateBarrelImport = {
  regex: '^date-fns(/locale)?$',
  allowTypeImports: true,
  message: 'Import date-fns/<name>; Metro bundles every module of the barrel.',
};
const apiImports = {
  regex: '^@/api/(?!generated/(zod|types)\\.gen$)',
  allowTypeImports: true,
  message: 'Routes and components call the API through @/queries.',
};

function restrictLayers(layers) {
  return {
    regex: `^@/(${layers.join('|')})/`,
    message: 'Imports point one way: app, components, queries, api.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [developmentImports, iconBarrelImport, dateBarrelImport, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    // TypeScript checks these, and the rules parse every imported package to repeat the check.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.tsx', 'src/**/*.{ts,tsx}'], [restrictLayers(['app'])]),
  restrictImports(['src/{app,components}/**/*.{ts,tsx}'], [restrictLayers(['app']), apiImports]),
  restrictImports(['src/{queries,stores}/**/*.{ts,tsx}'], [restrictLayers(['app', 'components'])]),
  restrictImports(['src/api/**/*.ts'], [restrictLayers(['app', 'components', 'queries'])]),
]);
