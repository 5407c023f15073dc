import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

// Generous, because opening a screen for the first time may also transform its modules.
configure({ asyncUtilTimeout: 10_000 });

// Reanimated warns about each dependency array in the bottom sheet's source.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The preset reports version 1000.0.0, for which the drawer selects a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// The query cache's garbage collection timers must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Database reads resolve between a test's steps, which React reports.
const ACT_WARNING = 'not wrapped in act';
const consoleError = jest.spyOn(console, 'error').mockImplementation();

// React Native reports some faults, such as text outside <Text>, only on the console.
afterEach(() => {
  const errors = consoleError.mock.calls.filter(
    ([message]) => !String(message).includes(ACT_WARNING),
  );
  consoleError.mockClear();
  expect(errors).toEqual([]);
});
