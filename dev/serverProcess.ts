import { startAiStandIn } from './ai/startAiStandIn';
import { startMailboxStandIn } from './mailboxStandIn';
import { startScript, type ScriptProcess } from './scriptProcess';

interface ServerProcess extends Pick<ScriptProcess, 'stop'> {
  url: string;
  mailboxUrl: string;
}

/** Runs the production entry point in a process of its own, with its rate limits and request log. */
export async function startServerProcess(
  databaseUrl: string,
): Promise<ServerProcess> {
  const [mailbox, ai] = await Promise.all([
    startMailboxStandIn(),
    startAiStandIn(),
  ]);
  const script = startScript('server/main.ts', {
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'dev@example.test',
    AI_PROVIDER: 'deepseek',
    AI_API_KEY: 'unused',
    AI_BASE_URL: ai.vendorUrls.deepseek,
  });
  script.result.then(() => Promise.all([mailbox.stop(), ai.stop()]));

  return {
    url: await script.waitForOutput(/listening at (http:[^"]+)"/),
    mailboxUrl: mailbox.url,
    stop: script.stop,
  };
}
