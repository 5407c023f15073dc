import { NavigationContainerRefContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import {
  useCallback,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { RootStackParamList } from '../../navigation/routes';

interface BaseImproveSheetProps<Data> extends SheetVisibilityProps {
  query: UseQueryResult<Data>;
  renderContent(data: Data): ReactNode;
}

const AI_SETTINGS_ROUTES: readonly (keyof RootStackParamList)[] = [
  'AiSettings',
  'ProviderSettings',
  'PresetEditor',
];

/** Works outside a screen too, which useIsFocused does not. */
function useIsInAiSettings(): boolean {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) =>
      navigation?.addListener('state', listener) ?? noop,
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const route = navigation?.isReady() ? navigation.getCurrentRoute() : null;
    return AI_SETTINGS_ROUTES.some(name => name === route?.name);
  });
}

/** The tall Improve sheet. It hides while the user adds or corrects a key, and returns afterwards. */
export function BaseImproveSheet<Data>({
  isOpen,
  onClose,
  query,
  renderContent,
}: BaseImproveSheetProps<Data>): ReactElement {
  const isInAiSettings = useIsInAiSettings();
  return (
    <Sheet isOpen={isOpen && !isInAiSettings} onClose={onClose} height="tall">
      {query.isSuccess ? (
        renderContent(query.data)
      ) : (
        <SheetContent title="Improve">
          {query.isError ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <SkeletonRows />
          )}
        </SheetContent>
      )}
    </Sheet>
  );
}
