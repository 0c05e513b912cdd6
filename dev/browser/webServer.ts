import path from 'node:path';
import type { InlineConfig, ResolvedConfig } from 'vite';
import { LOOPBACK_HOST } from '../ports';
import { PROJECT_ROOT } from '../projectRoot';

const getAddress = (port: number) => ({ host: LOOPBACK_HOST, port, strictPort: true });

/** Serves a development build that reloads on every source change. */
export async function startDevelopmentServer(port: number) {
  const { createServer } = await import('vite');
  const server = await createServer({ root: __dirname, server: getAddress(port) });
  return server.listen();
}

/** Makes one production build, serves it on each of `ports`, and returns its configuration. */
export async function startProductionServers(ports: number[]): Promise<ResolvedConfig> {
  const { build, preview } = await import('vite');
  const config: InlineConfig = {
    root: __dirname,
    build: { outDir: path.join(PROJECT_ROOT, `out/web-${ports[0]}`), emptyOutDir: true },
  };
  await build(config);
  const [server] = await Promise.all(
    ports.map(port => preview({ ...config, preview: getAddress(port) })),
  );
  return server!.config;
}
