// Codegen derives the Kotlin and Objective-C interfaces of the widget module from this file.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  takeCopyEvents(): Promise<{ promptId: string; copiedAt: number }[]>;
}

export const NativeWidget =
  TurboModuleRegistry.getEnforcing<Spec>('CuefolioWidget');
