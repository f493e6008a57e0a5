import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DemoServer } from '../web/WebScene';

export interface Stage {
  page: Page;
  /** Each scene is taken in both languages, so it finds things by their strings' keys. */
  t: TFunction;
  server: DemoServer;
  /** Presses the last button or tab of that name, which is a dialog's if one is open. */
  press(name: string | RegExp): Promise<void>;
  type(label: string, text: string): Promise<void>;
  goOffline(): Promise<void>;
}

export interface Scene {
  name: string;
  /** A demo login, an account without a role, or a dentist without data. A visitor if left out. */
  as?: { email: string; password: string } | 'newcomer' | 'newDentist';
  show?(stage: Stage): Promise<unknown>;
}
