import { formatNumber } from '../core/formatCount';
import {
  IMPROVE_TIMEOUT_MS,
  MAX_IMPROVE_BODY_LENGTH,
  MAX_INSTRUCTION_LENGTH,
} from '../core/limits';
import { UserFacingError } from '../core/UserFacingError';

/** `changeRequest` returns to the choice of provider, preset and instruction. */
type RecoveryAction = 'retry' | 'openSettings' | 'changeRequest';

interface ErrorDescription {
  message: string;
  /** Null when only editing the prompt helps. */
  action: RecoveryAction | null;
}

const ERROR_DESCRIPTIONS = {
  // Raised before sending.
  emptyBody: { message: 'Write something to improve first', action: null },
  bodyTooLong: {
    message: `Too long to improve — the limit is ${formatNumber(MAX_IMPROVE_BODY_LENGTH)} characters`,
    action: null,
  },
  instructionTooLong: {
    message: `Instruction too long — the limit is ${formatNumber(MAX_INSTRUCTION_LENGTH)} characters`,
    action: 'changeRequest',
  },
  offline: { message: 'Needs internet', action: 'retry' },
  missingKey: {
    message: 'No key for this provider — add one in Settings',
    action: 'openSettings',
  },
  unreadableKey: {
    message: 'Your key couldn’t be read — enter it again in Settings',
    action: 'openSettings',
  },
  consentRequired: {
    message: 'Nothing was sent — first agree to who receives your text',
    action: 'changeRequest',
  },

  // Raised by the transport.
  unreachable: { message: 'Can’t reach the provider', action: 'retry' },
  timeout: {
    message: `Timed out after ${IMPROVE_TIMEOUT_MS / 1_000} seconds`,
    action: 'retry',
  },
  cancelled: { message: 'Stopped', action: 'retry' },

  // Reported by the provider.
  keyRejected: {
    message: 'Key rejected — check Settings',
    action: 'openSettings',
  },
  busy: { message: 'Provider busy, try later', action: 'retry' },
  noCredit: {
    message: 'Out of credit — check your plan with the provider',
    action: 'changeRequest',
  },
  dailyLimit: {
    message: 'Provider busy, try later — the daily limit is used up',
    action: 'changeRequest',
  },
  unknownModel: {
    message: 'Model not available — choose another in Settings',
    action: 'openSettings',
  },
  forbidden: {
    message: 'The provider doesn’t allow this for your account or region',
    action: 'changeRequest',
  },
  contextExceeded: {
    message: 'This prompt is too long for the model',
    action: 'changeRequest',
  },
  builtinUnavailable: {
    message: 'Built-in isn’t available right now — use your own key instead',
    action: 'openSettings',
  },
  installTokenRejected: {
    message: 'Cuefolio’s server didn’t recognize this device',
    action: 'retry',
  },
  providerFailure: {
    message: 'The provider couldn’t complete the request',
    action: 'retry',
  },

  // Raised by the reply checks.
  refused: {
    message: 'The model declined to improve this prompt',
    action: 'changeRequest',
  },
  truncated: { message: 'The reply was cut off', action: 'retry' },
  interrupted: {
    message: 'The connection dropped before the reply was complete',
    action: 'retry',
  },
  emptyReply: { message: 'The model sent an empty reply', action: 'retry' },
} satisfies Record<string, ErrorDescription>;

export type ImproveErrorCode = keyof typeof ERROR_DESCRIPTIONS;

export const IMPROVE_ERROR_CODES = Object.keys(
  ERROR_DESCRIPTIONS,
) as ImproveErrorCode[];

/**
 * Holds neither a `cause` nor any text from an error response: axios errors contain
 * the request headers, and some vendors echo the API key.
 */
export class ImproveError extends UserFacingError {
  override name = 'ImproveError';
  readonly code: ImproveErrorCode;
  readonly action: RecoveryAction | null;
  /** The text received before the failure. It may be copied, but not accepted. */
  readonly partialText: string;

  constructor(code: ImproveErrorCode, partialText: string = '') {
    super(ERROR_DESCRIPTIONS[code].message);
    this.code = code;
    this.action = ERROR_DESCRIPTIONS[code].action;
    this.partialText = partialText;
  }
}
