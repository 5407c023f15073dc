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
  console.error(`The server did not start. ${error.message}`);
  process.exitCode = 1;
});
