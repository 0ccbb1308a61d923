const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories that each layer may import, in addition to itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'contexts', 'constants', 'domain', 'utils'],
  components: ['hooks', 'contexts', 'constants', 'domain', 'utils', 'assets'],
  hooks: ['contexts', 'services', 'constants', 'domain'],
  contexts: ['services', 'constants', 'domain'],
  services: ['domain'],
  domain: [],
  constants: ['domain'],
  utils: ['domain'],
  assets: ['domain'],
  functions: ['domain'],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'benchmarks', '__tests__'];

const REACT_IMPORTS = { regex: '^react$', message: 'This layer does not use React.' };
const IO_IMPORTS = {
  regex: '^(node:|expo|firebase|react-native|@react-native)',
  message: 'domain/ performs no I/O.',
};
const ALIAS_MESSAGE = 'Import other directories through "@/".';
const PARENT_IMPORTS = { regex: '(^|/)\\.\\.(/|$)', message: ALIAS_MESSAGE };
const RELATIVE_IMPORTS = { regex: '^\\.', message: ALIAS_MESSAGE };
const RESTRICTED_IMPORTS = {
  services: [REACT_IMPORTS],
  domain: [REACT_IMPORTS, IO_IMPORTS],
  'index.ts': [RELATIVE_IMPORTS],
};
/** `no-restricted-imports` does not see `import()`. */
const DYNAMIC_IMPORTS = { selector: 'ImportExpression', message: 'Use a static import.' };

function restrictImports(files, layer, allowedLayers) {
  const layerPatterns = LAYERS.filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  ).map((name) => ({
    regex: `^@/${name}(/|$)`,
    message: `${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
    allowTypeImports: layer === 'app' && name === 'services',
  }));
  const patterns = [...layerPatterns, PARENT_IMPORTS, ...(RESTRICTED_IMPORTS[layer] ?? [])];
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', DYNAMIC_IMPORTS],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist/', 'functions/lib/', '**/.expo/', 'dev/.data/', 'ios/', 'android/']),
  expoConfig,
  { linterOptions: { noInlineConfig: true }, settings: { 'import/internal-regex': '^@/' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
    restrictImports([`${layer}/**/*.{ts,tsx}`], layer, allowedLayers),
  ),
  restrictImports(['index.ts'], 'index.ts', ['app', 'services']),
]);
