module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Kysely contains an import() with a computed path, which Metro rejects.
    '@babel/plugin-transform-dynamic-import',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
