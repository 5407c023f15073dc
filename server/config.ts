// The production server's settings. docs/server.md describes each variable.
import { compact } from 'es-toolkit';
import { createRemoteJWKSet } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { aiSettingsSchema } from './ai/aiSettings';
import { createBuiltinModel } from './ai/builtinModel';
import type { AppleSettings } from './auth/appleGrants';
import { APPLE_ISSUER } from './auth/identityTokens';
import { createSmtpMailer } from './auth/mailer';
import { parseEnvironment, portSchema } from './environment';
import type { StartOptions } from './startServer';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const listSchema = z.string().transform(text => compact(text.split(/[\s,]+/)));
const addressSchema = z.union([z.ipv4(), z.ipv6()], 'Expected IP addresses');
const addressOrRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected IP addresses or CIDR ranges',
);

const serverSchema = z.object({
  DATABASE_URL: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  GOOGLE_CLIENT_IDS: listSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(addressOrRangeSchema)).default([]),
  RATE_LIMIT_EXEMPT_ADDRESSES: listSchema
    .pipe(z.array(addressSchema))
    .default([]),
});

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: z.string().transform((pem, context) => {
      try {
        return createPrivateKey(pem);
      } catch {
        context.addIssue('Expected the contents of a .p8 file');
        return z.NEVER;
      }
    }),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_REDIRECT_URI: z.url().default(''),
  })
  .refine(apple => !apple.APPLE_SERVICES_ID || apple.APPLE_REDIRECT_URI, {
    path: ['APPLE_REDIRECT_URI'],
    error: 'Required with APPLE_SERVICES_ID',
  });

/** Apple is optional, but a partial configuration is an error. */
function readAppleSettings(
  environment: NodeJS.ProcessEnv,
): AppleSettings | undefined {
  if (!Object.keys(appleSchema.shape).some(name => environment[name])) {
    return undefined;
  }
  const apple = parseEnvironment(appleSchema, environment);
  return {
    baseUrl: APPLE_ISSUER,
    keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
    clientIds: compact([apple.APPLE_BUNDLE_ID, apple.APPLE_SERVICES_ID]),
    teamId: apple.APPLE_TEAM_ID,
    keyId: apple.APPLE_KEY_ID,
    privateKey: apple.APPLE_PRIVATE_KEY,
    webClient: apple.APPLE_SERVICES_ID
      ? {
          clientId: apple.APPLE_SERVICES_ID,
          redirectUri: apple.APPLE_REDIRECT_URI,
        }
      : undefined,
  };
}

export function readConfig(environment: NodeJS.ProcessEnv): StartOptions {
  const settings = parseEnvironment(
    serverSchema.and(aiSettingsSchema),
    environment,
  );
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    identityProviders: {
      apple: readAppleSettings(environment),
      google: settings.GOOGLE_CLIENT_IDS && {
        keys: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
        clientIds: settings.GOOGLE_CLIENT_IDS,
      },
    },
    ai: { model: createBuiltinModel(settings.model), quotas: settings.quotas },
    log: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitExemptAddresses: settings.RATE_LIMIT_EXEMPT_ADDRESSES,
  };
}
