import axios from 'axios';
import { readEmailCode } from '../../dev/mailboxStandIn';
import { createTemporaryDatabase } from '../../dev/postgres';
import { startScript } from '../../dev/scriptProcess';
import { startServerProcess } from '../../dev/serverProcess';
import { generateEmail } from '../../dev/testAccounts';

test('without settings, the server exits and names them', async () => {
  const { exitCode, output } = await startScript('server/main.ts', {}).result;
  expect(exitCode).toBe(1);
  expect(output).toMatch(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AI_PROVIDER/s);
});

describe('with settings and an empty database', () => {
  let database;
  let server;
  let http;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  afterAll(() => database.drop());

  beforeEach(async () => {
    server = await startServerProcess(database.url);
    http = axios.create({ baseURL: server.url });
  });
  afterEach(() => server.stop());

  test('it reports its health', async () => {
    expect((await http.get('/health')).data).toEqual({ status: 'ok' });
  });

  test('it signs in through the configured SMTP server', async () => {
    const email = generateEmail();
    await http.post('/auth/email-code', { email });
    const code = await readEmailCode(server.mailboxUrl, email);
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
