import {FlatCompat} from '@eslint/eslintrc';
import tseslint from 'typescript-eslint';
import {boundaries} from './scripts/lib/boundaries-rule.js';
import {noCircles} from './scripts/lib/no-circles-rule.js';
import {packageFolder, root} from './scripts/lib/project.js';

const reactNative = new FlatCompat({
  baseDirectory: root,
  resolvePluginsRelativeTo: packageFolder('@react-native/eslint-config'),
}).extends('@react-native');

/** Libraries that fail in a browser. Each sits behind a file in src/device that has a web twin. */
const nativeOnly = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-sqlite',
  'react-native-date-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
];

export default [
  {ignores: ['dist', 'data', 'test-results', 'packages/app/{android,ios}']},
  ...reactNative,
  {
    languageOptions: {
      parser: tseslint.parser,
      ecmaVersion: 'latest',
      globals: {Buffer: 'readonly', performance: 'readonly'},
    },
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // Paper and React Navigation take render functions as props.
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // It objects to `const Row = memo(function Row() {…})`.
      '@typescript-eslint/no-shadow': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {
          argsIgnorePattern: '^_',
          varsIgnorePattern: '^_$',
          destructuredArrayIgnorePattern: '^_',
          ignoreRestSiblings: true,
        },
      ],
    },
  },
  {
    files: ['packages/*/{src,web}/**/*.{ts,tsx}'],
    plugins: {erp: {rules: {boundaries, 'no-circles': noCircles}}},
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'erp/no-circles': 'error',
      'erp/boundaries': [
        'error',
        {
          domain: [],
          store: ['domain'],
          ui: [],
          client: ['domain', 'store'],
          app: ['domain', 'ui', 'client'],
          server: ['domain', 'store'],
          'stand-ins': ['domain', 'server', 'client'],
        },
      ],
    },
  },
  {
    files: ['packages/{domain,store,client}/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react($|-))',
              message:
                'This package runs on the server, on phones and in browsers.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/{app,ui}/src/**'],
    ignores: ['packages/app/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{group: nativeOnly, message: 'Use src/device.'}]},
      ],
    },
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ['e2e/**', 'bench/**'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
  {
    files: ['packages/*/test/**', 'e2e/**'],
    rules: {
      'jest/no-focused-tests': 'error',
      // Vitest and Playwright take a message as the second argument.
      'jest/valid-expect': 'off',
    },
  },
];
