import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { startDemoServer } from '../../demoServer';
import { proxyTo } from '../../preview/vite.config';
import { daytimeClock } from '../daytimeClock';
import { findScenes, type ScreenshotOptions } from '../findScenes';
import type { Scene } from './scene';
import { takeScene } from './takeScene';

export async function takePhoneScreenshots({
  browser,
  folder,
  filter,
}: ScreenshotOptions): Promise<void> {
  const runs = await findScenes<Scene>('phone', filter);
  if (runs.length === 0) {
    return;
  }
  const outDir = await mkdtemp(path.join(tmpdir(), 'molaro-preview-'));
  const project = { root: 'dev/preview', build: { outDir } };
  await build({ ...project, logLevel: 'error' });

  for (const { scenes, language } of runs) {
    const server = await startDemoServer({ clock: daytimeClock });
    const site = await preview({
      ...project,
      logLevel: 'silent',
      preview: { port: 0, proxy: proxyTo(server.url) },
    });
    const previewUrl = `http://127.0.0.1:${(site.httpServer.address() as AddressInfo).port}`;
    try {
      for (const scene of scenes) {
        const file = path.join(folder, `${scene.name}.${language}.png`);
        console.log(file);
        await takeScene({ browser, server, previewUrl, scene, language, file });
      }
    } finally {
      await site.close();
      await server.stop();
    }
  }
  await rm(outDir, { recursive: true });
}
