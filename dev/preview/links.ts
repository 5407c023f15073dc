// The path /prompt/<id> is the preview's form of app://prompt/<id>.
import type { LinkSource } from '../../src/device/DeviceServices';

/** Resets the address, so that a link is delivered once and a reload is a plain launch. */
function consumeLocationUrl(): string | null {
  if (location.pathname === '/') {
    return null;
  }
  const url = `app:/${location.pathname}${location.search}`;
  history.replaceState(null, '', '/');
  return url;
}

export const browserLinks: LinkSource = {
  getInitialUrl: async () => consumeLocationUrl(),
  subscribe(listener) {
    function handlePopState(): void {
      const url = consumeLocationUrl();
      if (url) {
        listener(url);
      }
    }
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  },
};
