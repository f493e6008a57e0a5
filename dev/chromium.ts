import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.flatMap(name =>
      folders.map(folder => path.join(folder, name)),
    ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.',
    );
  }
  return found;
}

/** Makes Playwright start the installed Chromium, with its background traffic turned off. */
export function chromiumLaunchOptions(moreFlags: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...moreFlags,
    ],
  };
}
