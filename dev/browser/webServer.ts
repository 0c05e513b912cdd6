import path from 'node:path';
import type { InlineConfig } from 'vite';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { PROJECT_ROOT } from '../projectRoot';

/** The settings that differ between instances. Vite merges them with `vite.config.mts`. */
function getInstanceConfig(portBase: number): InlineConfig {
  const address = { host: LOOPBACK_HOST, port: getPorts(portBase).web, strictPort: true };
  return {
    root: __dirname,
    define: { __PORT_BASE__: String(portBase) },
    build: { outDir: path.join(PROJECT_ROOT, `out/web-${portBase}`), emptyOutDir: true },
    server: address,
    preview: address,
  };
}

/** Serves a development build that reloads on every source change. */
export async function startDevelopmentServer(portBase: number) {
  const { createServer } = await import('vite');
  const server = await createServer(getInstanceConfig(portBase));
  return server.listen();
}

/** Makes a production build and serves it. */
export async function startProductionServer(portBase: number) {
  const { build, preview } = await import('vite');
  await build(getInstanceConfig(portBase));
  return preview(getInstanceConfig(portBase));
}
