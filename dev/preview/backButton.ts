import type { DeviceServices } from '../../src/device/DeviceServices';

/** Escape acts as Android's back button. */
export function createEscapeKeyBackButton(): DeviceServices['backButton'] {
  let handlersNewestFirst: (() => boolean)[] = [];

  // Captured, because react-native-web's TextInput stops key events from bubbling.
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        handlersNewestFirst.some(handler => handler());
      }
    },
    { capture: true },
  );

  return {
    subscribe(handler) {
      handlersNewestFirst = [handler, ...handlersNewestFirst];
      return () => {
        handlersNewestFirst = handlersNewestFirst.filter(
          other => other !== handler,
        );
      };
    },
  };
}
