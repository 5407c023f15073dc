const ESM_ONLY_PACKAGES = ['jose', 'uuid', '@exodus/bytes', '@noble/hashes'];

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

module.exports = {
  testTimeout: 120_000,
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
  ],
};
