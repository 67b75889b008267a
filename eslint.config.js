import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Backend modules, lowest layer first. A module never imports from a higher layer. */
const BACKEND_LAYERS = [
  ['config', 'database', 'common'],
  ['ledger', 'users', 'providers', 'geo', 'uploads', 'idempotency', 'events', 'health'],
  ['payments', 'promotions', 'catalog', 'scheduling', 'notifications', 'auth', 'addresses'],
  ['orders'],
  [
    'checkout',
    'dispatch',
    'tracking',
    'reconciliation',
    'statements',
    'returns',
    'support',
    'account-deletion',
    'realtime',
  ],
].map((layer) => layer.map((moduleName) => `backend/src/${moduleName}`));

const TOOLING_WORKSPACES = ['dev', 'test', 'bench'];

const restrictedImportZones = [
  { target: 'domain', from: ['backend', 'mobile', ...TOOLING_WORKSPACES] },
  { target: 'backend', from: ['mobile', ...TOOLING_WORKSPACES] },
  { target: 'mobile', from: ['backend', ...TOOLING_WORKSPACES] },
  ...BACKEND_LAYERS.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: BACKEND_LAYERS.slice(index + 1).flat(),
  })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/artifacts', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          conditionNames: ['source', 'import', 'require', 'default'],
        }),
      ],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: restrictedImportZones },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}', 'mobile/index.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{mobile,dev}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'mobile/index.ts'],
    plugins: { react },
    settings: { react: { version: 'detect' } },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'history',
        'localStorage',
        'sessionStorage',
        '__DEV__',
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the index adds 2.3 MB to the bundle.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(title|subtitle|label|message|placeholder|accessibilityLabel|accessibilityHint|aria-label)$/] > Literal',
          message: 'Text that customers see must come from a translation key.',
        },
      ],
      'react/jsx-key': 'error',
      'react/jsx-no-literals': 'error',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
);
