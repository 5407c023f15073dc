import { countBy, range } from 'es-toolkit';
import {
  readEmailCode,
  startMailboxStandIn,
} from '../../../dev/mailboxStandIn';
import { generateEmail } from '../../../dev/testAccounts';
import { createSmtpMailer } from '../../../server/auth/mailer';
import { expireRows, startTestServer } from '../../support/testServer';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  email = generateEmail();
});

async function requestCode(recipient = email) {
  await server.http.post('/auth/email-code', { email: recipient });
  return readEmailCode(server.mailbox.url, recipient);
}

function submitCode(code, address = email) {
  return server.http.post('/auth/session', {
    method: 'email',
    email: address,
    code,
  });
}

function getDifferentCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('the mailed code signs in', async () => {
  const { data } = await submitCode(await requestCode());
  expect(data.account).toMatchObject({ method: 'email', email });
});

test('case and surrounding spaces do not create a second account', async () => {
  const first = await submitCode(await requestCode());
  const second = await submitCode(
    await requestCode(),
    ` ${email.toUpperCase()} `,
  );
  expect(second.data.account).toEqual(first.data.account);
});

test('codes vary between requests', async () => {
  const codes = [await requestCode(), await requestCode(), await requestCode()];
  expect(new Set(codes).size).toBeGreaterThan(1);
});

test('a code signs in once, even when submitted concurrently', async () => {
  const code = await requestCode();
  const responses = await Promise.all(range(4).map(() => submitCode(code)));
  expect(countBy(responses, ({ status }) => status)).toEqual({
    200: 1,
    401: 3,
  });
});

test('a mistyped code can be corrected', async () => {
  const code = await requestCode();
  expect((await submitCode(getDifferentCode(code))).data.code).toBe(
    'incorrect_code',
  );
  expect((await submitCode(code)).status).toBe(200);
});

test('a code allows five attempts, also concurrent ones', async () => {
  const code = await requestCode();
  const responses = await Promise.all(
    range(8).map(() => submitCode(getDifferentCode(code))),
  );
  expect(countBy(responses, ({ data }) => data.code)).toEqual({
    incorrect_code: 5,
    expired_code: 3,
  });
  expect((await submitCode(code)).data.code).toBe('expired_code');
});

test('a new code works after the previous one ran out of attempts', async () => {
  const wrongCode = getDifferentCode(await requestCode());
  await Promise.all(range(5).map(() => submitCode(wrongCode)));
  expect((await submitCode(await requestCode())).status).toBe(200);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await expireRows(server.db, 'email_codes');
  expect((await submitCode(code)).data.code).toBe('expired_code');
});

test('a code does not sign in to another address', async () => {
  const response = await submitCode(await requestCode(), generateEmail());
  expect(response.status).toBe(401);
});

test.each([
  'name',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
  'a\u0000@example.test',
  `${'a'.repeat(250)}@example.test`,
  42,
])('the address %j is refused', async address => {
  const response = await server.http.post('/auth/email-code', {
    email: address,
  });
  expect(response).toMatchObject({
    status: 400,
    data: { code: 'invalid_request' },
  });
});

test('an unreachable SMTP server is reported', async () => {
  const stoppedMailbox = await startMailboxStandIn();
  const mailer = createSmtpMailer(stoppedMailbox.smtpUrl, 'dev@example.test');

  const response = await server.runWithInstance(
    { mailer },
    async ({ http }) => {
      await stoppedMailbox.stop();
      return http.post('/auth/email-code', { email });
    },
  );

  expect(response).toMatchObject({
    status: 502,
    data: { code: 'mail_failed' },
  });
});
