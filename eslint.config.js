import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'formats/**'];
const WORKSPACES = ['mobile', 'server', 'portal'];

const NOT_IN_HERMES = 'Hermes lacks this, and only a phone would show the crash.';
const missingFromHermes = [
  ...['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'groupBy', 'formatRange'].map((property) => ({ property })),
];

function keepsToItself(name) {
  const group = WORKSPACES.filter((other) => other !== name).flatMap((other) => [
    `@workforce/${other}`,
    `../**/${other}/*`,
  ]);
  return {
    files: [`${name}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message: 'Share code through core.' }] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/locales/compiled', 'mobile/{android,ios}', 'e2e/output']),
  { files: ['{mobile,portal}/**/*.{ts,tsx}'], extends: [expo] },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [typescript.configs.strict],
    languageOptions: { globals: globals.node },
  },
  {
    rules: {
      // TypeScript checks imports already, and far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['mobile/**/*.js', 'mobile/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its parameter's pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-dynamic-delete': 'off' } },
  ...['core', ...WORKSPACES].map(keepsToItself),
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingFromHermes.map((use) => ({ ...use, message: NOT_IN_HERMES })),
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border\\w*)(Left|Right)/]',
          message: 'Use Start or End, which Arabic mirrors.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|Touchable\\w+)$/]:not(:has(JSXIdentifier[name=/^(role|accessible)$/]))',
          message: 'Use Touchable, which has a role and a thumb-sized target.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Wrap text in i18n._(), so that it is translated.',
        },
      ],
    },
  },
);
