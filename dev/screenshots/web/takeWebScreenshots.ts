import { createTranslator } from '@molaro/client/strings/translator';
import type { Language } from '@molaro/core/vocabulary';
import type { Browser } from '@playwright/test';
import path from 'node:path';
import { startNetworkLink } from '../../../test/support/networkLink';
import { buildWebClient } from '../../../test/web/support/buildWebClient';
import { saveToken } from '../../../test/web/support/saveToken';
import { startDemoServer } from '../../demoServer';
import { daytimeClock } from '../daytimeClock';
import { findScenes, type ScreenshotOptions } from '../findScenes';
import { tokenFor } from './tokenFor';
import type { DemoServer, WebScene } from './WebScene';

/** A desk in English, and a tablet in Romanian, whose longer words are the harder fit. */
const screens = {
  en: { locale: 'en-GB', viewport: { width: 1440, height: 860 } },
  ro: { locale: 'ro-RO', viewport: { width: 820, height: 1180 } },
};

const SETTLING_TIME = 400;

export async function takeWebScreenshots({
  browser,
  folder,
  filter,
}: ScreenshotOptions): Promise<void> {
  const runs = await findScenes<WebScene>('web', filter);
  if (runs.length === 0) {
    return;
  }
  const { webRoot, remove } = await buildWebClient();
  for (const { scenes, language } of runs) {
    const server = await startDemoServer({ webRoot, clock: daytimeClock });
    try {
      for (const scene of scenes) {
        const file = path.join(folder, `${scene.name}.${language}.png`);
        await takeScene({ browser, server, scene, language, file });
        console.log(file);
      }
    } finally {
      await server.stop();
    }
  }
  await remove();
}

interface Shot {
  browser: Browser;
  server: DemoServer;
  scene: WebScene;
  language: Language;
  file: string;
}

async function takeScene({
  browser,
  server,
  scene,
  language,
  file,
}: Shot): Promise<void> {
  const { login = 'dentist' } = scene;
  const { t } = createTranslator(language);
  const network = await startNetworkLink(server.url);
  const page = await browser.newPage({
    ...screens[language],
    baseURL: `${network.url}/app/`,
    reducedMotion: 'reduce',
  });

  async function goOffline() {
    network.cut();
    await page
      .getByText(t('common.offline'), { exact: true })
      .first()
      .waitFor();
  }

  try {
    await page.clock.setSystemTime(daytimeClock.now());
    if (login) {
      const token = await tokenFor(login, page.request, server);
      await page.request.patch('/me/preferences', {
        data: { language },
        headers: { authorization: `Bearer ${token}` },
      });
      await saveToken(page, token);
    }
    await page.goto(scene.path, { waitUntil: 'networkidle' });
    await page.getByRole('main').waitFor();
    await page
      .getByLabel(t('common.loading'))
      .first()
      .waitFor({ state: 'hidden' });
    await scene.arrange?.({ page, t, server, goOffline });
    await page.waitForTimeout(SETTLING_TIME);
    await page.screenshot({ path: file, animations: 'disabled' });
  } finally {
    await page.close();
    await network.stop();
  }
}
