import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tooling = ['dev', 'test', 'bench'];

const nativeOnlyLibraries = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@rnmapbox/*',
    '@sentry/*',
    'react-native-config',
    'react-native-keychain',
    'react-native-permissions',
  ],
  message: 'Only the adapters in src/services/ import native-only libraries.',
};

function forbidImports(folder, forbiddenFolders, ...otherPatterns) {
  const names = [...forbiddenFolders, ...tooling].join('|');
  const wrongDirection = {
    regex: `^(@molaro/|(\\.\\./)+)(${names})(/|$)`,
    message:
      'Imports run one way: src and web → client → core ← server. Nothing that ships imports dev, test or bench.',
  };
  return {
    files: [`${folder}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [wrongDirection, ...otherPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'vendor',
    '**/dist',
    '**/build',
    '**/test-results',
  ]),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,web,client,dev/preview}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-console': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Vitest and Playwright read a fixture's needs from its first parameter, even when it has none.
    files: ['test/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  forbidImports('core', ['client', 'server', 'src', 'web']),
  forbidImports('client', ['server', 'src', 'web']),
  forbidImports('server', ['client', 'src', 'web']),
  forbidImports('web', ['server', 'src']),
  forbidImports('src', ['server', 'web'], nativeOnlyLibraries),
  forbidImports('src/services', ['server', 'web']),
);
