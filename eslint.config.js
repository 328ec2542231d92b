import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**', 'soak/**', 'apps/mobile/jest/**'];

/** Holds one arrow of docs/architecture.md: `files` may import nothing that matches `rules`. */
const forbid = (files, ...rules) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: rules.map(([regex, message]) => ({ regex, message })) },
    ],
  },
});
const only = (...names) => [
  `^@haler/(?!(${names.join('|')})(/|$))`,
  `Of our packages, only ${names.join(', ')}.`,
];
const noEscape = [
  '\\.\\./(.*/)?(packages|apps|tools)/',
  'Import other workspaces by their package name.',
];
const noNode = ['^node:', 'This code also runs where Node does not.'];
const noArea = ['(^|/)areas(/|$)', 'Areas build on this code, never the other way.'];

export default tseslint.config(
  { ignores: ['dist', 'data', 'test-results', 'apps/mobile/android', 'apps/mobile/ios'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      'no-undef': 'off',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
    },
  },
  {
    files: ['packages/*/src/**', 'apps/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'max-lines': ['error', { max: 400, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    // A forgotten `await` inside a transaction loses data, so the server is linted with types.
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/*.js', '**/*.cjs', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Intl', 'fetch', 'process'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Core has no clock.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock.',
        },
      ],
    },
  },
  forbid(['packages/core/src/**'], ['^@haler/', 'Core imports nothing of ours.'], noEscape, noNode),
  forbid(['packages/contract/src/**', 'packages/reading/src/**'], only('core'), noEscape, noNode),
  forbid(['packages/formats/src/**'], only('core'), noEscape),
  forbid(
    ['apps/server/src/platform/**'],
    noArea,
    ['(^|/)\\.\\./outside/', 'The platform knows no outside system.'],
    noEscape,
  ),
  forbid(['apps/server/src/outside/**'], only('core', 'formats'), noArea, noEscape),
  ...[1, 2, 3].map(depth =>
    forbid(
      [`apps/server/src/areas/${'*/'.repeat(depth)}*.ts`],
      [
        `^(\\.\\./){${depth}}(?!\\.\\.)[^/]+/(?!(tables|events)$)`,
        "Use another area's index, tables or events.",
      ],
      noEscape,
    ),
  ),
  forbid(['apps/mobile/src/**'], only('core', 'contract'), noEscape, noNode),
  forbid(['apps/mobile/src/screens/**'], only('core', 'contract'), noEscape, noNode, [
    '/(services|api)(/|$)',
    'Screens call hooks.',
  ]),
);
