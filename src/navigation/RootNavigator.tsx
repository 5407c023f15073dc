import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { usePreferenceStore } from '../context/PreferencesContext';
import { FIRST_LAUNCH_COMPLETED_PREFERENCE } from '../screens/signIn/firstLaunch';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { TemplateFillScreen } from '../screens/templateFill/TemplateFillScreen';
import { PromptNotFoundScreen } from '../screens/promptNotFound/PromptNotFoundScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { EditorSettingsScreen } from '../screens/settings/EditorSettingsScreen';
import { AppearanceSettingsScreen } from '../screens/settings/AppearanceSettingsScreen';
import { LayoutSettingsScreen } from '../screens/settings/LayoutSettingsScreen';
import { AiSettingsScreen } from '../screens/aiSettings/AiSettingsScreen';
import { ProviderSettingsScreen } from '../screens/aiSettings/ProviderSettingsScreen';
import { PresetEditorScreen } from '../screens/aiSettings/PresetEditorScreen';
import { SyncSettingsScreen } from '../screens/syncSettings/SyncSettingsScreen';
import { BackupSettingsScreen } from '../screens/settings/BackupSettingsScreen';
import { DataSettingsScreen } from '../screens/settings/DataSettingsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isFirstLaunchCompleted = usePreferenceStore().getValue(
    FIRST_LAUNCH_COMPLETED_PREFERENCE,
  );
  return (
    <Stack.Navigator
      initialRouteName={isFirstLaunchCompleted ? 'Library' : 'SignIn'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="TemplateFill" component={TemplateFillScreen} />
      <Stack.Screen name="PromptNotFound" component={PromptNotFoundScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditorSettings" component={EditorSettingsScreen} />
      <Stack.Screen
        name="AppearanceSettings"
        component={AppearanceSettingsScreen}
      />
      <Stack.Screen name="LayoutSettings" component={LayoutSettingsScreen} />
      <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
      <Stack.Screen
        name="ProviderSettings"
        component={ProviderSettingsScreen}
      />
      <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
      <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
      <Stack.Screen name="BackupSettings" component={BackupSettingsScreen} />
      <Stack.Screen name="DataSettings" component={DataSettingsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
