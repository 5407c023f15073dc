import axios from 'axios';
import { startAiStandIn } from '../../dev/ai/startAiStandIn';
import { readEmailCode, startMailboxStandIn } from '../../dev/mailboxStandIn';
import { createTemporaryDatabase } from '../../dev/postgres';
import { generateEmail } from '../../dev/testAccounts';
import { startScript } from '../support/childProcess';

test('without settings, the server exits and names them', async () => {
  const { exitCode, output } = await startScript('server/main.ts', {}).result;
  expect(exitCode).toBe(1);
  expect(output).toMatch(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AI_PROVIDER/s);
});

describe('with settings and an empty database', () => {
  let database;
  let mailbox;
  let ai;
  let server;
  let http;

  beforeAll(async () => {
    [database, mailbox, ai] = await Promise.all([
      createTemporaryDatabase(),
      startMailboxStandIn(),
      startAiStandIn(),
    ]);
  });
  afterAll(() => Promise.all([database.drop(), mailbox.stop(), ai.stop()]));

  beforeEach(async () => {
    server = startScript('server/main.ts', {
      PORT: '0',
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'hello@example.test',
      AI_PROVIDER: 'deepseek',
      AI_API_KEY: 'key',
      AI_BASE_URL: ai.vendorUrls.deepseek,
    });
    http = axios.create({
      baseURL: await server.waitForOutput(/listening at (http:[^"]+)"/),
    });
  });
  afterEach(() => server.stop());

  test('it reports its health', async () => {
    expect((await http.get('/health')).data).toEqual({ status: 'ok' });
  });

  test('it signs in through the configured SMTP server', async () => {
    const email = generateEmail();
    await http.post('/auth/email-code', { email });
    const code = await readEmailCode(mailbox.url, email);
    const { data } = await http.post('/auth/session', {
      method: 'email',
      email,
      code,
    });
    expect(data.account.email).toBe(email);
  });

  test('it exits cleanly on SIGTERM', async () => {
    await http.get('/health');
    expect((await server.stop()).exitCode).toBe(0);
  });
});
