import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';

/** Builds into a folder of its own, so that it disturbs neither web/dist nor another run. */
export async function buildWebClient() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'molaro-web-'));
  await build({ root: 'web', logLevel: 'error', build: { outDir: webRoot } });
  return { webRoot, remove: () => rm(webRoot, { recursive: true }) };
}
