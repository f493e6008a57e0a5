import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { startDemoServer } from '../../demoServer';

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;

/** The demo's dentist or patient, an account without a role, or a dentist without any data. */
export type Login = 'dentist' | 'patient' | 'newcomer' | 'newDentist';

export interface Stage {
  page: Page;
  /** Each scene is taken in both languages, so it finds things by their strings' keys. */
  t: TFunction;
  server: DemoServer;
  goOffline(): Promise<void>;
}

export interface WebScene {
  name: string;
  /** Below /app/. */
  path: string;
  /** The demo's dentist unless given; null for a visitor. */
  login?: Login | null;
  arrange?(stage: Stage): Promise<unknown>;
}
