// Who receives a prompt's text, and whether the user has agreed to that.
import { z } from 'zod';
import type { BuiltinInfo } from '../ai/builtinContract';
import { PROVIDER_NAMES } from '../ai/providerMetadata';
import type { VendorKind } from '../core/records';
import type { Preference } from '../device/preferenceStore';

export interface Recipient {
  id: string;
  notice: string;
}

const BUILTIN_ID_PREFIX = 'builtin:';

/** The ids of the recipients that the user has agreed to. */
export const CONSENT_PREFERENCE: Preference<string[]> = {
  key: 'ai.consentedRecipients',
  schema: z.array(z.string()).catch([]),
};

export function getVendorRecipient(kind: VendorKind): Recipient {
  return { id: kind, notice: `Sent to ${PROVIDER_NAMES[kind]} with your key.` };
}

/** The id includes the vendor, so the user is asked again when the operator changes it. */
export function getBuiltinRecipient({ vendorName }: BuiltinInfo): Recipient {
  return {
    id: BUILTIN_ID_PREFIX + (vendorName ?? ''),
    notice: vendorName
      ? `Sent to ${vendorName} through Cuefolio’s server.`
      : 'Sent to Cuefolio’s server, which runs its own model.',
  };
}

export function isBuiltinRecipientId(recipientId: string): boolean {
  return recipientId.startsWith(BUILTIN_ID_PREFIX);
}
