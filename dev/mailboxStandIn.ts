// An SMTP server that delivers nothing. GET <url>/messages?to=<address> lists what it received.
import Fastify from 'fastify';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './loopback';

export interface ReceivedMail {
  to: string;
  subject: string;
  /** The message as transmitted, headers included. */
  source: string;
}

export interface MailboxStandIn {
  url: string;
  smtpUrl: string;
  stop(): Promise<void>;
}

export async function startMailboxStandIn(
  onMail?: (mail: ReceivedMail) => void,
): Promise<MailboxStandIn> {
  const messages: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const source = await readText(stream);
      const subject = source.match(/^Subject: (.*)$/m)?.[1] ?? '';
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, source };
        messages.push(mail);
        onMail?.(mail);
      }
      callback();
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const app = Fastify();
  app.get<{ Querystring: { to?: string } }>('/messages', async ({ query }) =>
    messages.filter(mail => !query.to || mail.to === query.to),
  );

  return {
    url: await app.listen({ host: LOOPBACK_HOST, port: 0 }),
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    async stop() {
      await app.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}

/** Reads the sign-in code from the newest message to `email`. */
export async function readEmailCode(
  mailboxUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${mailboxUrl}/messages?to=${encodeURIComponent(email)}`,
  );
  const messages = (await response.json()) as ReceivedMail[];
  const code = messages.at(-1)?.subject.match(/\d+/)?.[0];
  if (!code) {
    throw new Error(`The mailbox has no sign-in code for ${email}.`);
  }
  return code;
}
