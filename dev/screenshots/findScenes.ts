import { languages } from '@molaro/core/vocabulary';
import type { Browser } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

export interface ScreenshotOptions {
  browser: Browser;
  folder: string;
  filter: string;
}

/**
 * The scenes of every file in `<client>/scenes`, renamed to `<client>/<file>/<scene>`. Scenes change
 * the demo data, so they come in runs of one file and one language, each for a fresh server.
 */
export async function findScenes<Scene extends { name: string }>(
  client: 'phone' | 'web',
  filter: string,
) {
  const folder = new URL(`${client}/scenes/`, import.meta.url);
  const areas: Scene[][] = [];
  for (const file of await readdir(folder)) {
    const { scenes }: { scenes: Scene[] } = await import(
      new URL(file, folder).href
    );
    const area = `${client}/${path.parse(file).name}`;
    areas.push(
      scenes
        .map(scene => ({ ...scene, name: `${area}/${scene.name}` }))
        .filter(({ name }) => name.includes(filter)),
    );
  }
  return areas
    .filter(scenes => scenes.length > 0)
    .flatMap(scenes => languages.map(language => ({ scenes, language })));
}
