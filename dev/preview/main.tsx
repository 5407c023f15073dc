// The preview's entry point: the same App, with browser services passed in.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { DevAddresses } from '../addresses';
import { createBrowserServices } from './browserServices';
import { installFocusTrap } from './focusTrap';
import { installKeyboardControls } from './keyboardControls';

declare const DEV_ADDRESSES: DevAddresses;

const LOCK_WAIT_MS = 1_000;
const root = createRoot(document.getElementById('root')!);

// Only one tab can open the database. This one starts when the other has closed.
const noticeTimer = setTimeout(
  () =>
    root.render(
      <p className="notice">
        Cuefolio is open in another tab. Close that tab to continue here.
      </p>,
    ),
  LOCK_WAIT_MS,
);

navigator.locks.request('cuefolio-database', async () => {
  clearTimeout(noticeTimer);
  const services = createBrowserServices(DEV_ADDRESSES);
  if (new URLSearchParams(location.search).has('sample')) {
    const { loadSampleLibrary } = await import('../sampleLibrary');
    await loadSampleLibrary(services);
    history.replaceState(null, '', location.pathname);
  }
  installFocusTrap();
  installKeyboardControls();
  root.render(<App services={services} />);
  // The lock is held until this promise settles, which is when the tab closes.
  await new Promise(() => {});
});
