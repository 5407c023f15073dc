import type { DeviceServices } from '../../src/device/DeviceServices';

/** On Android, React Navigation pops the screen when no handler consumes the press. */
function pressVisibleBackButton(): void {
  [...document.querySelectorAll<HTMLElement>('[aria-label="Back"]')]
    .find(button => !button.closest('[aria-hidden="true"]'))
    ?.click();
}

/** Escape acts as Android's back button. */
export function createEscapeKeyBackButton(): DeviceServices['backButton'] {
  let handlersNewestFirst: (() => boolean)[] = [];

  // Captured, because react-native-web's TextInput stops key events from bubbling.
  window.addEventListener(
    'keydown',
    event => {
      if (
        event.key === 'Escape' &&
        !handlersNewestFirst.some(handler => handler())
      ) {
        pressVisibleBackButton();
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
