// The page's end of the bridge.
import type { AppMessage, PageMessage } from '../messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  // Android dispatches on `document` and iOS on `window`; the capture phase sees both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data)),
    { capture: true },
  );
}
