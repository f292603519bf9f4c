const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'src/db', 'src/validators', 'src/domain'];
const APP_LAYERS = ['app', 'components', 'hooks', 'services'];
const folder = (name) => `./${name}`;

const zones = [
  ...LAYERS.slice(1, -1).map((layer, index) => ({
    target: folder(layer),
    from: LAYERS.slice(0, index + 1).map(folder),
  })),
  { target: ['./src/domain', './src/i18n', './constants'], from: APP_LAYERS.map(folder) },
  { target: './src/domain', from: ['./src/db', './src/i18n'] },
  // `no-cycle` passes over imports of types, so the store's own layers are spelled out.
  { target: './src/db/engine', from: './src/db', except: ['./engine'] },
  {
    target: './src/db/*.ts',
    from: './src/db/*/*.ts',
    except: ['**/src/db/engine/*', '**/src/db/sync/stamps.ts'],
  },
  { target: './server/database', from: './server', except: ['./database'] },
  { target: ['./app', './components'], from: ['./services', './src/db'], message: 'Screens go through a hook.' },
  { target: './server', from: [...APP_LAYERS, 'src/db'].map(folder) },
  { target: './server', from: './src/i18n', except: ['./languages.ts'] },
  { target: [...APP_LAYERS, 'src'].map(folder), from: ['./server', './scripts', './bench', './__tests__', './e2e'] },
];

// Words that a person reads or hears come from the catalogue.
const WORDS = '/\\p{L}{2}/u';
const SPOKEN_NAMES = '/^(aria-label|title|subtitle|body|hint|placeholder|message|error|alt|\\w*[lL]abel)$/';
const wordsIn = (parent) =>
  ['', ' > ConditionalExpression', ' > LogicalExpression'].flatMap((between) => [
    `${parent}${between} > Literal[value=${WORDS}]:not(.key)`,
    `${parent}${between} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]);
const untranslated = [
  `JSXText[value=${WORDS}]`,
  ...wordsIn(':matches(JSXElement, JSXFragment) > JSXExpressionContainer'),
  ...wordsIn(`JSXAttribute[name.name=${SPOKEN_NAMES}]`),
  ...wordsIn(`JSXAttribute[name.name=${SPOKEN_NAMES}] > JSXExpressionContainer`),
  // A sentence or a capitalised word, as opposed to a key.
  `Literal[value=/^\\p{Lu}\\p{Ll}+( |$)/u]:matches(Property[key.name=${SPOKEN_NAMES}] > .value, ReturnStatement > *, ArrowFunctionExpression > .body)`,
].map((selector) => ({ selector, message: 'Put this text in the catalogue.' }));

module.exports = defineConfig([
  expo,
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts', 'nativewind-env.d.ts'] },
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/validators/**', 'src/db/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{app,components,hooks,services}/**', 'src/{db,reports}/**', 'src/i18n/**/*-text.ts'],
    rules: { 'no-restricted-syntax': ['error', ...untranslated] },
  },
  {
    files: [
      'src/reports/**',
      'components/charts/**',
      'src/i18n/{glucose,schedule}-text.ts',
      'src/i18n/{entries,medicines}/**',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@/src/i18n|\\.\\.?)$',
              importNames: ['t'],
              message: 'A report has its own language: use format.t.',
            },
          ],
        },
      ],
    },
  },
  // A schema's type is inferred from it; writing it out would state each rule twice.
  { files: ['src/validators/**/*.ts'], rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  { files: ['tailwind.config.ts', '__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures take a destructured object and a callback named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
