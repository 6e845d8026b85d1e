import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['*/test/**', 'e2e/**', '*.config.ts'];

/** In each of these lists, a folder may import only the folders after it. */
const BACKEND_LAYERS = [
  'cli',
  'routers',
  'demo',
  'tasks',
  'services',
  'collector',
  'catalogue',
  'search',
  'places',
  'repositories',
  'db',
  'core',
].map((folder) => `./backend/app/${folder}`);

const MOBILE_LAYERS = ['app', 'features', 'components', 'stores', 'services', 'constants'].map(
  (folder) => `./mobile/${folder}`,
);

const SHARED_LAYERS = ['api', 'rules', 'format', 'schemas', 'problems', 'domain'].map(
  (folder) => `./shared/src/${folder}`,
);

const COLLECTOR_LAYERS = ['run', 'sources', 'formats', 'portals', 'normalise'].map(
  (folder) => `./backend/app/collector/${folder}`,
);

const CATALOGUE_LAYERS = ['recording', 'regrouping', 'estimates', 'matching'].map(
  (folder) => `./backend/app/catalogue/${folder}`,
);

const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const zones = [
  ...oneWay(BACKEND_LAYERS),
  ...oneWay(COLLECTOR_LAYERS),
  ...oneWay(CATALOGUE_LAYERS),
  ...oneWay(SHARED_LAYERS),
  ...oneWay(MOBILE_LAYERS),
  {
    target: './backend/app/services',
    from: './backend/app/collector',
    message: 'Services change listings through catalogue/.',
  },
  {
    target: './backend/app/routers',
    from: './backend/app/repositories',
    message: 'Routers reach the database through services.',
  },
  {
    target: ['cli', 'routers', 'demo', 'tasks', 'services', 'collector', 'search', 'places'].map(
      (folder) => `./backend/app/${folder}`,
    ),
    from: './backend/app/repositories/listing-writes.ts',
    message: 'Only catalogue/ writes listings.',
  },
  { target: './shared', from: ['./backend', './mobile'] },
  { target: './backend', from: './mobile' },
  { target: './mobile', from: './backend' },
];

export default defineConfig(
  globalIgnores(['**/dist', 'data*', 'bench-data', 'test-results', 'mobile/{.expo,ios,android}']),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  { ignores: ['mobile/**'], plugins: { import: imports } },
  { languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.{ts,tsx}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      // Fastify plugins, and the stand-in's calls, are async so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@/features/*/*'], message: 'Import a feature through its index.' },
            { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import one icon.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/constants/**', 'mobile/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in constants/.',
        },
      ],
    },
  },
  prettier,
);
