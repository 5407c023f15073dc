// One improvement from start to end: the checks before sending, the request and the reply checks.
import { compact } from 'es-toolkit';
import { PRESET_SEPARATOR, type BuiltinInfo } from '../ai/builtinContract';
import { cleanPartialReply, cleanReply } from '../ai/cleanReply';
import { ImproveError, type ImproveErrorCode } from '../ai/ImproveError';
import type { ImproveProvider } from '../ai/ImproveProvider';
import { buildSystemInstruction } from '../ai/messages';
import type { StreamTransport } from '../ai/StreamTransport';
import { createVendorProvider } from '../ai/vendorProvider';
import { VENDOR_APIS } from '../ai/vendors/vendorApis';
import type { BackendClient } from '../api/backendClient';
import { createBuiltinProvider } from '../api/builtinProvider';
import {
  MAX_IMPROVE_BODY_LENGTH,
  MAX_INSTRUCTION_LENGTH,
} from '../core/limits';
import { normalizeText } from '../core/normalizeText';
import type { ProviderKind } from '../core/records';
import { findVariableNames } from '../core/template';
import type { DeviceServices, NetworkMonitor } from '../device/DeviceServices';
import type { PreferenceStore } from '../device/preferenceStore';
import { getModelPreference } from './providerConfig';
import { readProviderKey } from './providerKeys';
import {
  CONSENT_PREFERENCE,
  getBuiltinRecipient,
  getVendorRecipient,
  type Recipient,
} from './recipients';

export interface ImproveOptions {
  providerKind: ProviderKind;
  body: string;
  /** When `body` is an earlier suggestion: the prompt whose variables must be kept. */
  originalBody?: string;
  presetText?: string;
  /** The one-off, Refine or Fix instruction. */
  instruction?: string;
  signal: AbortSignal;
  /** Receives all of the reply so far, without reasoning. */
  onText?(text: string): void;
}

export interface ImproveResult {
  text: string;
  providerKind: ProviderKind;
  model: string;
  /** True when `text` equals `body`. */
  isUnchanged: boolean;
}

export interface ImproveService {
  /** Rejects only with an ImproveError. */
  improvePrompt(options: ImproveOptions): Promise<ImproveResult>;
}

interface ImproveDependencies {
  services: Pick<DeviceServices, 'config' | 'keychain' | 'network'>;
  preferences: PreferenceStore;
  backendClient: BackendClient;
  transport: StreamTransport;
  getBuiltinInfo(): Promise<BuiltinInfo>;
}

export function findInputError({
  body,
  instruction = '',
}: Pick<ImproveOptions, 'body' | 'instruction'>): ImproveErrorCode | null {
  if (body.trim() === '') {
    return 'emptyBody';
  }
  if (body.length > MAX_IMPROVE_BODY_LENGTH) {
    return 'bodyTooLong';
  }
  return instruction.length > MAX_INSTRUCTION_LENGTH
    ? 'instructionTooLong'
    : null;
}

async function resolveProvider(
  dependencies: ImproveDependencies,
  kind: ProviderKind,
): Promise<{ provider: ImproveProvider; model: string; recipient: Recipient }> {
  const { services, preferences, backendClient, transport } = dependencies;
  if (kind === 'builtin') {
    const info = await dependencies.getBuiltinInfo();
    return {
      provider: createBuiltinProvider(backendClient, transport),
      model: info.model,
      recipient: getBuiltinRecipient(info),
    };
  }
  const model = preferences.getValue(getModelPreference(kind));
  const provider = createVendorProvider({
    api: VENDOR_APIS[kind],
    baseUrl: services.config.vendorUrls[kind],
    apiKey: await readProviderKey(services.keychain, kind),
    model,
    transport,
  });
  return { provider, model, recipient: getVendorRecipient(kind) };
}

async function requestSuggestion(
  provider: ImproveProvider,
  network: NetworkMonitor,
  options: ImproveOptions,
): Promise<string> {
  const { body, originalBody = body, presetText, instruction } = options;
  const presetParts = compact([presetText?.trim(), instruction?.trim()]);
  let receivedText = '';

  const reply = await provider
    .improve({
      instruction: buildSystemInstruction(findVariableNames(originalBody)),
      preset: normalizeText(presetParts.join(PRESET_SEPARATOR)),
      body,
      signal: options.signal,
      onTextDelta(delta) {
        receivedText += delta;
        options.onText?.(cleanPartialReply(body, receivedText));
      },
    })
    .catch((error: ImproveError) => {
      const isOffline = error.code === 'unreachable' && !network.isOnline();
      throw new ImproveError(
        isOffline ? 'offline' : error.code,
        cleanPartialReply(body, receivedText),
      );
    });

  const suggestion = cleanReply(body, reply);
  if (suggestion === '') {
    throw new ImproveError('emptyReply');
  }
  return suggestion;
}

export function createImproveService(
  dependencies: ImproveDependencies,
): ImproveService {
  const { services, preferences } = dependencies;
  return {
    async improvePrompt(options) {
      const { providerKind, body } = options;
      const inputError = findInputError(options);
      if (inputError) {
        throw new ImproveError(inputError);
      }
      if (!services.network.isOnline()) {
        throw new ImproveError('offline');
      }
      const { provider, model, recipient } = await resolveProvider(
        dependencies,
        providerKind,
      );
      if (!preferences.getValue(CONSENT_PREFERENCE).includes(recipient.id)) {
        throw new ImproveError('consentRequired');
      }
      const text = await requestSuggestion(provider, services.network, options);
      return { text, providerKind, model, isUnchanged: text === body };
    },
  };
}
