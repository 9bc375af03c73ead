import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Imports only point downwards: screens, then components, then lib. */
function forbidImports(files, group) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'mobile/android', 'mobile/ios']),
  { files: ['mobile/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**'],
    // tsc checks imports, and does it without parsing every library.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  forbidImports(['mobile/lib/**'], ['**/components/**', '**/screens/**', '**/navigation/*']),
  forbidImports(['mobile/components/**'], ['**/screens/**']),
  forbidImports(['core/src/**'], ['node:*', 'react', 'react-native']),
);
