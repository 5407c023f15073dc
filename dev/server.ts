// The development entry point of the server: the production code, with stand-ins passed in.
import type { BuiltinModel } from '../server/ai/builtinModel';
import { createSmtpMailer } from '../server/auth/mailer';
import type { StartOptions } from '../server/startServer';
import type { IdentityStandIn } from './identityStandIn';
import { allowPreviewOrigin, LOOPBACK_HOST } from './loopback';
import type { MailboxStandIn } from './mailboxStandIn';

export function createDevServerOptions(
  identity: IdentityStandIn,
  mailbox: MailboxStandIn,
  model: BuiltinModel,
): Omit<StartOptions, 'databaseUrl' | 'port'> {
  return {
    host: LOOPBACK_HOST,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'Cuefolio <dev@example.test>'),
    identityProviders: identity.providers,
    log: { level: 'warn' },
    configureApp: allowPreviewOrigin,
    trustedProxies: [],
    // All tests and benchmarks share one client address, so it has no rate limits or quotas.
    rateLimitExemptAddresses: [LOOPBACK_HOST],
    ai: {
      model,
      quotas: { perInstall: Infinity, perAddress: Infinity, total: Infinity },
    },
  };
}
