// Lint for all code, and the rule that holds the architecture's arrows.

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['test/**', '**/__tests__/**'];

/** Each layer may import only those after it. */
function layers(root, names) {
  return names.slice(1).map((name, index) => ({
    target: `${root}/${name}`,
    from: names.slice(0, index + 1).map(above => `${root}/${above}`),
  }));
}

const zones = [
  ...layers('.', ['bench', 'test', 'dev', 'packages']),
  ...layers('packages', ['mobile', 'server', 'shared']),
  { target: 'packages/mobile', from: 'packages/server' },
  ...layers('packages/server/src', [
    'routes',
    'jobs',
    'services',
    'gateways',
    'db',
    'config',
  ]),
  {
    target: 'packages/server/src/routes',
    from: ['packages/server/src/jobs', 'packages/server/src/gateways'],
  },
  ...layers('packages/mobile/src', [
    'screens',
    'components',
    'hooks',
    'services',
    'store',
    'helpers',
  ]),
];

export default tseslint.config(
  { ignores: ['**/dist', 'test-results', 'packages/mobile/{ios,android}'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    languageOptions: { globals: globals.node },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // React Native's tools read their configuration as CommonJS.
    files: ['**/*.config.js', '**/*.cjs', 'test/screens/setup.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
);
