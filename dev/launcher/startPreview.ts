import path from 'node:path';
import { HOST, PORTS } from '../addresses';
import { ROOT_DIRECTORY } from './paths';
import { registerCleanup } from './runScript';

const CONFIG_FILE = path.join(ROOT_DIRECTORY, 'vite.config.mts');
const ADDRESS = { host: HOST, port: PORTS.preview, strictPort: true };

/** Serves the sources, and reloads the page after each edit. */
export async function startDevelopmentPreview(): Promise<void> {
  const vite = await import('vite');
  const server = await vite.createServer({ configFile: CONFIG_FILE, server: ADDRESS });
  registerCleanup(() => server.close());
  await server.listen();
}

export async function startProductionPreview(outputDirectory: string): Promise<void> {
  const vite = await import('vite');
  const config = { configFile: CONFIG_FILE, build: { outDir: outputDirectory }, preview: ADDRESS };
  await vite.build(config);
  const server = await vite.preview(config);
  registerCleanup(() => server.close());
  // Vite sets it to "production", which child processes must not inherit.
  delete process.env.NODE_ENV;
}
