// Each layer may import only from the layers listed after it.
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/context'],
  ['src/sync', 'src/transfer', 'src/editor', 'src/improve', 'src/widget'],
  ['src/db', 'src/api'],
  ['src/ai', 'src/text'],
  ['src/device', 'src/theme'],
  ['src/core'],
];

const layerZones = LAYERS.flatMap((upperLayer, index) =>
  upperLayer.flatMap(upperDirectory =>
    LAYERS.slice(index + 1).map(lowerLayer => ({
      target: lowerLayer,
      from: upperDirectory,
      except: upperDirectory === 'src/navigation' ? ['./routes.ts'] : [],
    })),
  ),
);

const boundaryZones = [
  {
    target: ['src', 'server', 'App.tsx', 'index.js'],
    from: ['dev', 'bench', 'scripts', 'e2e', '__tests__'],
  },
  { target: ['src', 'App.tsx', 'index.js'], from: 'server' },
  { target: 'server', from: 'src', except: ['./core', './ai'] },
  {
    target: ['App.tsx', 'dev/preview', 'src/!(device)/**', 'src/device/*.ts'],
    from: 'src/device/native',
  },
];

const HERMES_MESSAGE = 'Hermes does not provide this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer', '__DEV__'].map(
      name => ({
        name,
        message:
          name === '__DEV__'
            ? 'Only an entry point selects services.'
            : HERMES_MESSAGE,
      }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'AbortSignal', property: 'any' },
      { object: 'signal', property: 'reason' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'PluralRules' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes does not support the v flag.',
    },
  ],
  'import/no-nodejs-modules': 'error',
};

const TEST_FILES = ['__tests__/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2021: true },
  ignorePatterns: [
    'android/',
    'ios/',
    'dist/',
    'build/',
    'vendor/',
    'test-results/',
    '*.generated.*',
    '!.*.js',
  ],
  settings: {
    'import/extensions': ['.ts', '.tsx', '.js'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: ['src/editor/page/**'],
      rules: hermesRules,
    },
    {
      files: TEST_FILES,
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] },
        ],
        'jest/valid-expect': ['error', { maxArgs: 2 }],
      },
    },
  ],
};
