// The production entry point: `npm run server`.
import { once } from 'es-toolkit';
import { readConfig } from './config';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(readConfig(process.env));
  const stopServer = once(server.stop);
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}

main().catch(error => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exitCode = 1;
});
