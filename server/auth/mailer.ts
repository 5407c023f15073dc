import { createTransport } from 'nodemailer';

export interface Mailer {
  sendMail(mail: {
    to: string;
    subject: string;
    text: string;
  }): Promise<unknown>;
}

/** Shorter than the app's request timeout, so that the user sees the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
