import type { Browser } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

export interface ScreenshotOptions {
  browser: Browser;
  folder: string;
  filter: string;
}

/** The scenes of every file in `<client>/scenes`, renamed to `<client>/<file>/<scene>`. */
export async function findScenes<Scene extends { name: string }>(
  client: 'phone' | 'web',
  filter: string,
): Promise<Scene[]> {
  const folder = new URL(`${client}/scenes/`, import.meta.url);
  const found: Scene[] = [];
  for (const file of await readdir(folder)) {
    const { scenes }: { scenes: Scene[] } = await import(
      new URL(file, folder).href
    );
    const area = `${client}/${path.parse(file).name}`;
    found.push(
      ...scenes.map(scene => ({ ...scene, name: `${area}/${scene.name}` })),
    );
  }
  return found.filter(({ name }) => name.includes(filter));
}
