// Serves the preview from source, with hot reloading.
import type { AddressInfo } from 'node:net';
import { createServer, mergeConfig } from 'vite';
import type { DevAddresses } from './addresses';
import { LOOPBACK_HOST } from './loopback';
import { createPreviewConfig } from './previewConfig';

export async function startDevPreview(
  addresses: DevAddresses,
  port: number,
): Promise<{ url: string; stop(): Promise<void> }> {
  const server = await createServer(
    mergeConfig(createPreviewConfig(addresses, 'development'), {
      server: {
        host: LOOPBACK_HOST,
        port,
        // The browser stores the library per origin, so on another port it would look empty.
        strictPort: true,
        warmup: { clientFiles: ['./main.tsx'] },
      },
    }),
  );
  await server.listen().catch(error => {
    throw new Error(`${error.message}. Free it, or set PREVIEW_PORT.`);
  });
  const address = server.httpServer?.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    stop: () => server.close(),
  };
}
