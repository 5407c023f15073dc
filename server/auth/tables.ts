// Tokens, nonces and codes are stored only as SHA-256 hashes.
import type { Generated } from 'kysely';
import type { SignInMethod } from '../../src/core/records';

export interface AuthTables {
  accounts: {
    id: Generated<string>;
    method: SignInMethod;
    /** The identity token's `sub` claim, or the e-mail address. */
    subject: string;
    email: string | null;
    created_at: Generated<Date>;
  };
  /** Apple needs its own token back to revoke it, so this one cannot be hashed. */
  apple_grants: {
    account_id: string;
    client_id: string;
    refresh_token: string;
  };
  sessions: { id: Generated<string>; account_id: string; expires_at: Date };
  token_pairs: {
    access_token_hash: string;
    refresh_token_hash: string;
    session_id: string;
    /** The number of rotations since sign-in. */
    generation: number;
    access_expires_at: Date;
  };
  installs: { id: Generated<string>; token_hash: string; expires_at: Date };
  nonces: { nonce_hash: string; expires_at: Date };
  email_codes: {
    email_hash: string;
    code_hash: string;
    attempt_count: number;
    expires_at: Date;
  };
}
