// Starts the server and every stand-in, for `npm run dev`, browser tests and benchmarks.
import { aiSettingsSchema } from '../server/ai/aiSettings';
import { createBuiltinModel } from '../server/ai/builtinModel';
import { parseEnvironment } from '../server/environment';
import type { LogOptions } from '../server/http/logging';
import { startServer } from '../server/startServer';
import { ImproveError } from '../src/ai/ImproveError';
import { VENDOR_URLS } from '../src/ai/providerMetadata';
import type { DevAddresses } from './addresses';
import { startAiStandIn } from './ai/startAiStandIn';
import { startIdentityStandIn } from './identityStandIn';
import { LOOPBACK_HOST } from './loopback';
import { startMailboxStandIn, type ReceivedMail } from './mailboxStandIn';
import { createTemporaryDatabase } from './postgres';
import { createDevServerOptions } from './server';

interface DevServiceOptions {
  /** The server's port; 0 selects a free one. */
  port: number;
  /** Null starts only the stand-ins. */
  databaseUrl: string | null;
  /** Uses the real vendors. The AI_* environment variables then configure Built-in. */
  liveAi?: boolean;
  onMail?(mail: ReceivedMail): void;
  logStream?: LogOptions['stream'];
}

interface DevServices {
  addresses: DevAddresses;
  stop(): Promise<void>;
}

export async function startDevServices({
  port,
  databaseUrl,
  liveAi = false,
  onMail,
  logStream,
}: DevServiceOptions): Promise<DevServices> {
  const liveModel = liveAi
    ? createBuiltinModel(parseEnvironment(aiSettingsSchema, process.env).model)
    : null;
  const standIns = await Promise.all([
    startIdentityStandIn(),
    startMailboxStandIn(onMail),
    startAiStandIn(),
  ]);
  const [identity, mailbox, ai] = standIns;

  async function stopStandIns(): Promise<void> {
    await Promise.all(standIns.map(standIn => standIn.stop()));
  }

  try {
    const options = createDevServerOptions(
      identity,
      mailbox,
      liveModel ?? ai.builtinModel,
    );
    const server = databaseUrl
      ? await startServer({
          ...options,
          databaseUrl,
          port,
          log: { ...options.log, stream: logStream },
        })
      : null;
    return {
      addresses: {
        backendUrl: server?.url ?? `http://${LOOPBACK_HOST}:${port}`,
        vendorUrls: liveAi ? VENDOR_URLS : ai.vendorUrls,
        identityUrl: identity.url,
        mailboxUrl: mailbox.url,
      },
      async stop() {
        await server?.stop();
        await stopStandIns();
      },
    };
  } catch (error) {
    await stopStandIns();
    throw error;
  }
}

/** Omits the model's failures, which only a trigger of the AI stand-in causes. */
function printUnexpectedLogLine(line: string): void {
  if (JSON.parse(line).err?.type !== ImproveError.name) {
    process.stdout.write(line);
  }
}

/** Uses free ports, and a database that `stop` drops. */
export async function startTemporaryDevServices(): Promise<DevServices> {
  const database = await createTemporaryDatabase();
  const services = await startDevServices({
    port: 0,
    databaseUrl: database.url,
    logStream: { write: printUnexpectedLogLine },
  });
  return {
    addresses: services.addresses,
    stop: () => services.stop().finally(database.drop),
  };
}
