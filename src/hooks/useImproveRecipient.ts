import type { ProviderKind } from '../core/records';
import {
  CONSENT_PREFERENCE,
  getBuiltinRecipient,
  getVendorRecipient,
  isBuiltinRecipientId,
} from '../improve/recipients';
import { useBuiltinInfo } from './useBuiltinInfo';
import { usePreference } from './usePreference';

interface ImproveRecipient {
  /** One sentence that names who receives the text. */
  notice: string;
  needsConsent: boolean;
  /** True while consent is needed for a recipient whose name has not arrived yet. */
  isLoading: boolean;
  /** Has no effect while the recipient is unknown. */
  recordConsent(): void;
}

export function useImproveRecipient(kind: ProviderKind): ImproveRecipient {
  const [consentedIds, setConsentedIds] = usePreference(CONSENT_PREFERENCE);
  const { data: builtinInfo, isLoading } = useBuiltinInfo(kind === 'builtin');
  const recipient =
    kind === 'builtin'
      ? builtinInfo && getBuiltinRecipient(builtinInfo)
      : getVendorRecipient(kind);
  // Until the server answers, an earlier consent is assumed to apply. The service verifies it.
  const needsConsent = recipient
    ? !consentedIds.includes(recipient.id)
    : !consentedIds.some(isBuiltinRecipientId);

  return {
    notice: recipient?.notice ?? 'Sent through Cuefolio’s server.',
    needsConsent,
    isLoading: !recipient && isLoading && needsConsent,
    recordConsent() {
      if (recipient && needsConsent) {
        setConsentedIds([...consentedIds, recipient.id]);
      }
    },
  };
}
