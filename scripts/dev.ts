// `npm run dev [-- ios|android] [--live-ai]`: the server, the stand-ins, and the preview or a phone app.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startDevPreview } from '../dev/devPreview';
import { startDevServices } from '../dev/devServices';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../dev/postgres';
import { parseEnvironment, portSchema } from '../server/environment';
import {
  assertPlatformTools,
  isPhonePlatform,
  type PhonePlatform,
} from './phone/platformTools';
import { runPhoneApp } from './phone/runPhoneApp';

const portsSchema = z.object({
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(5173),
});

function parseCommandLine(): { platform?: PhonePlatform; liveAi: boolean } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'live-ai': { type: 'boolean', default: false } },
  });
  if (positionals.length > 1 || !positionals.every(isPhonePlatform)) {
    throw new Error('Usage: npm run dev -- [ios|android] [--live-ai]');
  }
  return { platform: positionals[0], liveAi: values['live-ai'] };
}

/** Resolves to null if PostgreSQL is unusable; the app then runs as it does offline. */
async function prepareDatabase(): Promise<string | null> {
  try {
    const databaseUrl = getDevDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `Cannot use PostgreSQL (${message || code}). Start it or set DATABASE_URL; until then the app runs without sign-in, sync and Built-in AI.`,
    );
    return null;
  }
}

async function main(): Promise<void> {
  const { platform, liveAi } = parseCommandLine();
  const ports = parseEnvironment(portsSchema, process.env);
  if (platform) {
    assertPlatformTools(platform);
  }

  const databaseUrl = await prepareDatabase();
  const { addresses, stop } = await startDevServices({
    port: ports.PORT,
    databaseUrl,
    liveAi,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  if (databaseUrl) {
    console.log(`Server: ${addresses.backendUrl}`);
  }
  console.log(
    `Stand-ins: Apple and Google sign-in, mail (codes appear here)${liveAi ? '' : ', all AI providers'}. See dev/README.md.`,
  );

  if (platform) {
    await runPhoneApp(platform, addresses).finally(stop);
  } else {
    const preview = await startDevPreview(addresses, ports.PREVIEW_PORT);
    console.log(`Preview: ${preview.url}`);
  }
}

// Every server runs in this process. Exiting, unlike dying by signal, also ends Metro.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit());
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
