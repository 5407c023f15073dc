const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Metro prefers a package's `react-native` entry point to `main`; Jest does not. */
function selectMetroEntryPoint(packageJson) {
  const main = packageJson['react-native'];
  return typeof main === 'string' ? { ...packageJson, main } : packageJson;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectMetroEntryPoint,
  });
