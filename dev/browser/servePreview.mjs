import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, preview} from 'vite';

/**
 * Builds the preview and serves it on a free port. A build loads much faster than the
 * dev server's modules, and needs no shared cache directory.
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function servePreview() {
  // Keeps React's warnings in the build.
  process.env.NODE_ENV = 'development';
  const outputDirectory = await mkdtemp(join(tmpdir(), 'bedward-preview-'));
  const config = {
    configFile: join(import.meta.dirname, '../vite.config.mjs'),
    mode: 'development',
    logLevel: 'warn',
    build: {outDir: outputDirectory, emptyOutDir: true},
    preview: {port: 0},
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(outputDirectory, {recursive: true});
    },
  };
}
