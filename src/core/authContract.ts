// The bodies of the /auth routes, validated by the app and by the server.
import { z } from 'zod';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Enter the ${EMAIL_CODE_LENGTH}-digit code from the email.`,
  );

const tokenSchema = z.string().min(1).max(8_192);

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('apple'),
    identityToken: tokenSchema,
    nonce: tokenSchema,
    authorizationCode: tokenSchema,
  }),
  z.object({
    method: z.literal('google'),
    identityToken: tokenSchema,
    nonce: tokenSchema,
  }),
  z.object({
    method: z.literal('email'),
    email: emailSchema,
    code: emailCodeSchema,
  }),
]);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const refreshTokenRequestSchema = z.object({
  refreshToken: tokenSchema,
});

export const accountSchema = z.object({
  id: z.uuid(),
  method: z.enum(['apple', 'google', 'email']),
  /** For display only. Null when the provider did not verify an address. */
  email: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const tokenPairSchema = z.object({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const sessionSchema = tokenPairSchema.extend({ account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const nonceResponseSchema = z.object({ nonce: tokenSchema });

export const installResponseSchema = z.object({ installToken: tokenSchema });
