import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tooling = ['**/dev/**', '**/e2e/**', '**/bench/**', '**/scripts/**'];
const apps = ['@midfoot/api', '@midfoot/mobile', '**/apps/**'];
const motion = ['@midfoot/motion', '**/packages/motion/**'];
const outsideMobile = [...tooling, ...apps, ...motion];

/** Imports run down the layers in docs/architecture.md, never up. */
const layer = (folder, forbidden, ignores = []) => ({
  files: [`${folder}/**`],
  ignores,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: forbidden, message: `${folder} may not import this layer.` }] },
    ],
  },
});

const mobileLayer = (folder, above) =>
  layer(`apps/mobile/src/${folder}`, [
    ...outsideMobile,
    ...above.flatMap((name) => [`@/${name}`, `../**/${name}`]),
  ]);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/expo-env.d.ts']),
  {
    ignores: ['apps/mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc already checks every import, in a fraction of the time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they have to require.
    files: ['apps/mobile/test/**', 'apps/mobile/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer('packages/shared', [...tooling, ...apps, ...motion, 'react', 'react-*', 'node:*']),
  layer('packages/motion', [...tooling, ...apps]),
  layer('apps/api', [...tooling, '@midfoot/mobile', '**/mobile/**']),
  layer('dev', ['**/e2e/**', '**/bench/**', '**/scripts/**']),
  layer('apps/mobile', outsideMobile),
  mobileLayer('features', ['app']),
  mobileLayer('sync', ['app', 'features', 'components']),
  mobileLayer('api', ['app', 'features', 'components', 'sync']),
  mobileLayer('components', ['app', 'features', 'sync', 'api']),
  mobileLayer('platform', ['app', 'features', 'components', 'sync', 'api']),
  mobileLayer('theme', ['app', 'features', 'components', 'sync', 'api', 'platform']),
);
