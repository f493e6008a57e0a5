import { createTranslator } from '@molaro/client/strings/translator';
import { DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';
import type { Language } from '@molaro/core/vocabulary';
import type { Browser, Page } from '@playwright/test';
import { startNetworkLink } from '../../../test/support/networkLink';
import { daytimeClock } from '../daytimeClock';
import { tokenFor } from '../web/tokenFor';
import type { DemoServer } from '../web/WebScene';
import type { Scene } from './scene';

/** A large phone in English, and a small one in Romanian, whose longer words are the harder fit. */
const phones = {
  en: {
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  ro: {
    locale: 'ro-RO',
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
  },
};

const IN_CLUJ = { latitude: 46.7665, longitude: 23.6135 };
const SETTLING_TIME = 700;

interface Shot {
  browser: Browser;
  server: DemoServer;
  previewUrl: string;
  scene: Scene;
  language: Language;
  file: string;
}

export async function takeScene({
  browser,
  server,
  previewUrl,
  scene,
  language,
  file,
}: Shot): Promise<void> {
  const { t } = createTranslator(language);
  const network = await startNetworkLink(previewUrl);
  const page = await openPhone(browser, language, network.url);

  async function press(name: string | RegExp) {
    const match = { name, exact: true };
    await page
      .getByRole('button', match)
      .or(page.getByRole('tab', match))
      .last()
      .click();
  }

  async function type(label: string, text: string) {
    await page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async function goOffline() {
    await page.waitForTimeout(SETTLING_TIME);
    network.cut();
    await page.context().setOffline(true);
    await page.getByText(t('common.offline'), { exact: true }).last().waitFor();
  }

  try {
    if (scene.as) {
      await signIn(page, await tokenOf(scene.as, page, server), language);
    }
    await page.goto('/');
    await page.getByRole('button').first().waitFor();
    await scene.show?.({ page, t, server, press, type, goOffline });
    await page.waitForTimeout(SETTLING_TIME);
  } finally {
    // The picture of a scene that failed shows where it got stuck.
    await page.screenshot({ path: file });
    await page.close();
    await network.stop();
  }
}

async function openPhone(
  browser: Browser,
  language: Language,
  baseURL: string,
): Promise<Page> {
  const { insets, ...screen } = phones[language];
  const page = await browser.newPage({
    ...screen,
    baseURL,
    deviceScaleFactor: 2,
    timezoneId: DEFAULT_TIMEZONE,
    geolocation: IN_CLUJ,
    permissions: ['geolocation'],
  });
  await page.clock.setSystemTime(daytimeClock.now());
  page.on('pageerror', error => console.error(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function tokenOf(
  login: NonNullable<Scene['as']>,
  page: Page,
  server: DemoServer,
): Promise<string> {
  if (typeof login === 'string') {
    return tokenFor(login, page.request, server);
  }
  const reply = await page.request.post('/auth/login', {
    data: login,
    failOnStatusCode: true,
  });
  return (await reply.json()).token;
}

/** Also signs in `page.request`, with which a scene can arrange its data. */
async function signIn(page: Page, token: string, language: Language) {
  await page
    .context()
    .setExtraHTTPHeaders({ authorization: `Bearer ${token}` });
  await page.request.patch('/me/preferences', { data: { language } });
  await page.addInitScript(
    saved => localStorage.setItem('keychain', saved),
    token,
  );
}
