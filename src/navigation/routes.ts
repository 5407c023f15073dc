// Route names and their parameters.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { VendorKind } from '../core/records';

export type RootStackParamList = {
  SignIn: undefined;
  Library: undefined;
  /** Displays the active tab. */
  Editor: undefined;
  History: { promptId: string };
  TemplateFill: { promptId: string };
  PromptNotFound: undefined;
  Settings: undefined;
  EditorSettings: undefined;
  AppearanceSettings: undefined;
  LayoutSettings: undefined;
  AiSettings: undefined;
  ProviderSettings: { kind: VendorKind };
  /** Without `presetId`, creates a preset. */
  PresetEditor: { presetId?: string };
  SyncSettings: undefined;
  BackupSettings: undefined;
  DataSettings: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
