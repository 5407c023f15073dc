// Stands in for Apple's and Google's identity services. Its keys are generated at each start,
// so no other server accepts its tokens.
import Fastify from 'fastify';
import {
  createRemoteJWKSet,
  exportJWK,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type JWTPayload,
} from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { parse as parseForm } from 'node:querystring';
import { computeSha256 } from '../server/auth/secrets';
import type { IdentityProviders } from '../server/auth/signIn';
import type { IdentityProvider } from '../src/core/records';
import type { PlatformCredential } from '../src/device/DeviceServices';
import { allowPreviewOrigin, LOOPBACK_HOST } from './loopback';

const ISSUERS: Record<IdentityProvider, string> = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};
const TEST_USERS: Record<IdentityProvider, string> = {
  apple: 'apple-tester',
  google: 'google-tester',
};
const CLIENT_ID = 'stand-in-client';
const WEB_CLIENT = {
  clientId: 'stand-in-web-client',
  redirectUri: 'https://example.test/apple',
};
const TEAM_ID = 'stand-in-team';
const KEY_ID = 'stand-in-key';

type AppleForm = Partial<Record<string, string>>;

export interface IdentityStandIn {
  url: string;
  /** The settings with which a server trusts this stand-in. */
  providers: Required<IdentityProviders>;
  /** `claims` override the valid defaults. */
  issueCredential(
    provider: IdentityProvider,
    nonce: string,
    claims?: JWTPayload,
  ): Promise<PlatformCredential>;
  /** The subjects whose Apple grant was revoked. */
  revokedSubjects: string[];
  stop(): Promise<void>;
}

export async function startIdentityStandIn(): Promise<IdentityStandIn> {
  const issuerKeys = await generateKeyPair('RS256');
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grantsByCode = new Map<string, { sub: string; aud: unknown }>();
  const subjectsByRefreshToken = new Map<string, string>();
  const revokedSubjects: string[] = [];

  function signIdentityToken(
    provider: IdentityProvider,
    claims: JWTPayload,
  ): Promise<string> {
    return new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      exp: Math.floor(Date.now() / 1_000) + 600,
      email: `${claims.sub}@example.test`,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuedAt()
      .sign(issuerKeys.privateKey);
  }

  async function issueCredential(
    provider: IdentityProvider,
    nonce: string,
    { sub = TEST_USERS[provider], ...claims }: JWTPayload = {},
  ): Promise<PlatformCredential> {
    const identityToken = await signIdentityToken(provider, {
      sub,
      nonce: computeSha256(nonce),
      ...claims,
    });
    if (provider === 'google') {
      return { identityToken };
    }
    const authorizationCode = randomUUID();
    grantsByCode.set(authorizationCode, { sub, aud: claims.aud ?? CLIENT_ID });
    return { identityToken, authorizationCode };
  }

  function isClientAuthentic(form: AppleForm): Promise<boolean> {
    return jwtVerify(form.client_secret ?? '', clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      audience: ISSUERS.apple,
      subject: form.client_id ?? '',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
      () => false,
    );
  }

  const app = Fastify();
  allowPreviewOrigin(app);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body: string, done) => done(null, parseForm(body)),
  );

  app.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(issuerKeys.publicKey)), kid: KEY_ID }],
  }));

  // Takes the place of the provider's sign-in sheet.
  app.get<{
    Params: { provider: IdentityProvider };
    Querystring: { nonce: string };
  }>('/:provider/credential', ({ params, query }) =>
    issueCredential(params.provider, query.nonce),
  );

  app.post<{ Body: AppleForm }>('/auth/token', async ({ body }, reply) => {
    if (!(await isClientAuthentic(body))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    const { code = '', client_id: clientId } = body;
    const { sub, aud } = grantsByCode.get(code) ?? {};
    const expectedRedirectUri =
      clientId === WEB_CLIENT.clientId ? WEB_CLIENT.redirectUri : undefined;
    if (
      !sub ||
      aud !== clientId ||
      body.redirect_uri !== expectedRedirectUri ||
      body.grant_type !== 'authorization_code'
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    grantsByCode.delete(code);
    const refreshToken = randomUUID();
    subjectsByRefreshToken.set(refreshToken, sub);
    return {
      token_type: 'Bearer',
      access_token: randomUUID(),
      expires_in: 3_600,
      refresh_token: refreshToken,
      id_token: await signIdentityToken('apple', { sub }),
    };
  });

  app.post<{ Body: AppleForm }>('/auth/revoke', async ({ body }, reply) => {
    if (!(await isClientAuthentic(body))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    const subject = subjectsByRefreshToken.get(body.token ?? '');
    if (subject) {
      revokedSubjects.push(subject);
    }
    // Apple also answers 200 for a token that is already invalid.
    return reply.send();
  });

  const url = await app.listen({ host: LOOPBACK_HOST, port: 0 });
  const keys = createRemoteJWKSet(new URL('/auth/keys', url));
  return {
    url,
    providers: {
      google: { keys, clientIds: [CLIENT_ID] },
      apple: {
        keys,
        clientIds: [CLIENT_ID, WEB_CLIENT.clientId],
        webClient: WEB_CLIENT,
        baseUrl: url,
        teamId: TEAM_ID,
        keyId: KEY_ID,
        privateKey: clientKeys.privateKey,
      },
    },
    issueCredential,
    revokedSubjects,
    stop: () => app.close(),
  };
}
