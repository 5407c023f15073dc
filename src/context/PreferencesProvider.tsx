import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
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
  const { preferences } = useServices();
  const [store, setStore] = useState<PreferenceStore | null>(null);

  useEffect(() => {
    loadPreferenceStore(preferences).then(setStore);
  }, [preferences]);

  return (
    store && <PreferencesContext value={store}>{children}</PreferencesContext>
  );
}
