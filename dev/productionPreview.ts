// Builds the preview for production and serves it, for browser tests and benchmarks.
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import type { DevAddresses } from './addresses';
import { createPreviewConfig } from './previewConfig';

export interface ProductionPreview {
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
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const server = await preview(config);

  return {
    url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
