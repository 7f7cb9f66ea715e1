import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];
const TOOLING_FILES = ['.husky/*.mjs', 'dev/**', '*.config.{js,mjs}'];

export default [
  { ignores: ['android', 'build', 'ios', 'server', 'test-results', 'src/api/schema.d.ts'] },
  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.react.recommended,
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly' },
    },
    rules: {
      'import-x/prefer-default-export': 'off',
      'import-x/no-unresolved': ['error', { ignore: ['^@env$'] }],
      'no-underscore-dangle': ['error', { allow: ['__DEV__'] }],
      // Queued writes and pages of a list are awaited one after another on purpose.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
      // Redux Toolkit reducers change an Immer draft.
      'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['state'] }],
      // A StyleSheet follows its component.
      'no-use-before-define': ['error', { variables: false }],
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
      'react/jsx-props-no-spreading': 'off',
      // React 19 ignores prop types and default props; JSDoc and default parameters replace them.
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'A release lacks these.' }] },
      ],
    },
  },
  {
    files: [...TEST_FILES, ...TOOLING_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: true }],
      'no-console': 'off',
    },
  },
  {
    // Node resolves no extensions in ES modules.
    files: ['**/*.mjs'],
    rules: { 'import-x/extensions': ['error', 'ignorePackages'] },
  },
];
