const ESM_ONLY_PACKAGES = ['jose', 'uuid', '@exodus/bytes', '@noble/hashes'];
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'react-freeze',
  '@shopify/flash-list',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/seedPropertyTests.ts'],
};

/** Renders components as `platform` does, through the app's own Babel configuration. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/__tests__/support/phoneResolver.js',
    testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [
      `node_modules/(?!(${[...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})/)`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/__tests__/support/setUpNativeLibraries.ts',
      '<rootDir>/__tests__/support/removeNonHermesApis.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpRendering.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each test file loads SQLite's WebAssembly, whose memory only a new worker releases.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'app',
      // Selects the same package builds as Metro.
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      testMatch: ['<rootDir>/__tests__/src/**/*.test.ts'],
      setupFiles: ['<rootDir>/__tests__/support/removeNonHermesApis.ts'],
    },
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{server,integration,dev,scripts}/**/*.test.ts',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
