import { z } from 'zod';
import {
  VENDOR_KINDS,
  type InstructionPreset,
  type ProviderKind,
} from '../../core/records';
import { STARTER_PRESETS } from '../../core/starterPresets';
import type { Preference } from '../../device/preferenceStore';
import { usePreference } from '../../hooks/usePreference';
import { usePresets } from '../../hooks/usePresets';
import { useProviderConfigs } from '../../hooks/useProviderConfigs';
import type { ProviderConfig } from '../../improve/providerConfig';
import type { ImproveChoice } from '../../improve/sessionState';
import { useDraftText } from './useDraftText';

const LAST_PROVIDER_PREFERENCE: Preference<ProviderKind> = {
  key: 'improve.providerKind',
  schema: z.enum(['builtin', ...VENDOR_KINDS]).catch('builtin'),
};

/** Null stands for no preset. */
const LAST_PRESET_PREFERENCE: Preference<string | null> = {
  key: 'improve.presetId',
  schema: z
    .string()
    .nullable()
    .catch(STARTER_PRESETS[0]?.id ?? null),
};

export interface ChoiceForm {
  isLoading: boolean;
  choice: ImproveChoice & { instruction: string };
  /** Built-in, and each provider that has a key. */
  providers: ProviderConfig[];
  presets: InstructionPreset[];
  presetId: string | null;
  setProviderKind(kind: ProviderKind): void;
  setPresetId(presetId: string | null): void;
  setInstruction(instruction: string): void;
}

/** The Choose step's values. The provider and preset are remembered; the instruction belongs to `draftKey`. */
export function useChoiceForm(draftKey: string): ChoiceForm {
  const [lastKind, setProviderKind] = usePreference(LAST_PROVIDER_PREFERENCE);
  const [lastPresetId, setPresetId] = usePreference(LAST_PRESET_PREFERENCE);
  const [instruction, setInstruction] = useDraftText(draftKey);
  const configs = useProviderConfigs();
  const { data: presets = [], isPending } = usePresets();

  const providers = configs?.filter(config => config.hasKey) ?? [];
  const provider = providers.find(({ kind }) => kind === lastKind);
  const preset = presets.find(({ id }) => id === lastPresetId);
  return {
    isLoading: !configs || isPending,
    choice: {
      providerKind: provider?.kind ?? 'builtin',
      presetText: preset?.text,
      instruction,
    },
    providers,
    presets,
    presetId: preset?.id ?? null,
    setProviderKind,
    setPresetId,
    setInstruction,
  };
}
