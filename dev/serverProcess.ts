import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startAiStandIn } from './ai/startAiStandIn';
import { startMailboxStandIn } from './mailboxStandIn';

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the production entry point in a process of its own, with its rate limits and request log. */
export async function startServerProcess(
  databaseUrl: string,
): Promise<ServerProcess> {
  const [mailbox, ai] = await Promise.all([
    startMailboxStandIn(),
    startAiStandIn(),
  ]);
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../server/main.ts')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        PORT: '0',
        DATABASE_URL: databaseUrl,
        PGPASSWORD: process.env.PGPASSWORD,
        SMTP_URL: mailbox.smtpUrl,
        MAIL_FROM: 'dev@example.test',
        AI_PROVIDER: 'deepseek',
        AI_API_KEY: 'unused',
        AI_BASE_URL: ai.vendorUrls.deepseek,
      },
    },
  );
  const exit = once(child, 'exit').then(() =>
    Promise.all([mailbox.stop(), ai.stop()]),
  );

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/listening at (http:[^"]+)"/)?.[1];
    if (url) {
      // An unread pipe would fill up and block the server.
      setImmediate(() => child.stdout.resume());
      return { url, stop };
    }
  }
  await stop();
  throw new Error('The server exited before it listened.');
}
