// The provider stack. An entry point passes in the device's services.
import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/AppErrorBoundary';
import { LibraryMaintenance } from './src/components/LibraryMaintenance';
import { ModalBackground } from './src/components/ModalBackground';
import { WidgetPublisher } from './src/components/WidgetPublisher';
import { AccountProvider } from './src/context/AccountContext';
import { DialogProvider } from './src/context/DialogProvider';
import { EditorProvider } from './src/context/EditorContext';
import { LibraryProvider } from './src/context/LibraryProvider';
import { PreferencesProvider } from './src/context/PreferencesProvider';
import { createQueryClient } from './src/context/queryClient';
import { ServicesContext } from './src/context/ServicesContext';
import { SyncProvider } from './src/context/SyncContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastProvider';
import { UndoProvider } from './src/context/UndoContext';
import type { DeviceServices } from './src/device/DeviceServices';
import { DeepLinkHandler } from './src/navigation/DeepLinkHandler';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemedNavigationContainer } from './src/navigation/ThemedNavigationContainer';
import { EditorHost } from './src/screens/editor/EditorHost';
import { AutoBackup } from './src/screens/transfer/AutoBackup';
import { ImportProvider } from './src/screens/transfer/ImportProvider';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <PreferencesProvider>
                <ThemeProvider>
                  <AppErrorBoundary>
                    <ToastProvider>
                      <DialogProvider>
                        <LibraryProvider>
                          <LibraryApp />
                        </LibraryProvider>
                      </DialogProvider>
                    </ToastProvider>
                  </AppErrorBoundary>
                </ThemeProvider>
              </PreferencesProvider>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Everything that needs the open library. */
function LibraryApp(): ReactElement {
  return (
    <AccountProvider>
      <SyncProvider>
        <UndoProvider>
          <ThemedNavigationContainer>
            <EditorProvider>
              {/* Sheets render here, so they reach only the providers above. */}
              <PortalProvider>
                <ImportProvider>
                  <ModalBackground>
                    <RootNavigator />
                  </ModalBackground>
                </ImportProvider>
                <EditorHost />
                <DeepLinkHandler />
              </PortalProvider>
              <LibraryMaintenance />
              <AutoBackup />
              <WidgetPublisher />
            </EditorProvider>
          </ThemedNavigationContainer>
        </UndoProvider>
      </SyncProvider>
    </AccountProvider>
  );
}
