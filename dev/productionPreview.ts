// Builds the preview for production and serves it, for browser tests and benchmarks.
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import type { DevAddresses } from './addresses';
import { LOOPBACK_HOST } from './loopback';
import { createPreviewConfig } from './previewConfig';

interface ProductionPreview {
  url: string;
  stop(): Promise<void>;
}

export async function startProductionPreview(
  addresses: DevAddresses,
): Promise<ProductionPreview> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'cuefolio-preview-'),
  );
  const config = mergeConfig(createPreviewConfig(addresses, 'production'), {
    build: { outDir: outputDirectory, emptyOutDir: true },
    preview: { host: LOOPBACK_HOST, port: 0 },
  });
  await build(config);
  const server = await preview(config);

  return {
    url: `http://${LOOPBACK_HOST}:${(server.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
