import { omit } from 'es-toolkit';
import { generateKeyPairSync } from 'node:crypto';
import { readConfig } from '../../server/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example.test/cuefolio',
  SMTP_URL: 'smtps://user:password@mail.example.test',
  MAIL_FROM: 'Cuefolio <hello@example.test>',
  AI_PROVIDER: 'deepseek',
  AI_API_KEY: 'key',
};

const APPLE_SETTINGS = {
  APPLE_BUNDLE_ID: 'test.example.app',
  APPLE_TEAM_ID: 'team',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  APPLE_REDIRECT_URI: 'https://example.test/apple',
};

const ALL_SETTINGS = {
  ...REQUIRED_SETTINGS,
  ...APPLE_SETTINGS,
  APPLE_SERVICES_ID: 'test.example.web',
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
};

test('by default no proxy is trusted, no address is exempt and no provider is enabled', () => {
  expect(readConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    rateLimitExemptAddresses: [],
    identityProviders: { apple: undefined, google: undefined },
  });
});

test('the client ids become the accepted audiences', () => {
  const { apple, google } = readConfig(ALL_SETTINGS).identityProviders;
  expect(apple.clientIds).toEqual(['test.example.app', 'test.example.web']);
  expect(google.clientIds).toEqual(['web-client', 'ios-client']);
});

test('a trusted proxy is an address or a CIDR range', () => {
  const { trustedProxies } = readConfig({
    ...REQUIRED_SETTINGS,
    TRUSTED_PROXIES: '::1, 192.0.2.0/24',
  });
  expect(trustedProxies).toEqual(['::1', '192.0.2.0/24']);
});

test.each(Object.keys({ ...REQUIRED_SETTINGS, ...APPLE_SETTINGS }))(
  'a missing %s is named',
  name => {
    expect(() => readConfig(omit(ALL_SETTINGS, [name]))).toThrow(`${name}:`);
  },
);

test.each([
  ['DATABASE_URL', ''],
  ['SMTP_URL', 'https://mail.example.test'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'proxy.example.test'],
  ['RATE_LIMIT_EXEMPT_ADDRESSES', '192.0.2.0/24'],
  ['APPLE_PRIVATE_KEY', 'not a key'],
])('%s=%j is named as invalid', (name, value) => {
  expect(() => readConfig({ ...ALL_SETTINGS, [name]: value })).toThrow(
    `${name}:`,
  );
});
