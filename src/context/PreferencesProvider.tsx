import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { clearKeychainOnFirstLaunch } from '../device/clearKeychainOnFirstLaunch';
import {
  loadPreferenceStore,
  type PreferenceStore,
} from '../device/preferenceStore';
import { PreferencesContext } from './PreferencesContext';
import { useServices } from './ServicesContext';

/** Renders nothing until the preferences are loaded, so the first frame has the right theme. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store, setStore] = useState<PreferenceStore | null>(null);

  useEffect(() => {
    Promise.all([
      loadPreferenceStore(services.preferences),
      clearKeychainOnFirstLaunch(services),
    ]).then(([loadedStore]) => setStore(loadedStore));
  }, [services]);

  return (
    store && <PreferencesContext value={store}>{children}</PreferencesContext>
  );
}
