import { failing, loading } from '../trouble';
import type { Stage, WebScene } from '../WebScene';

// The demo's stories fall on the next few working days, whatever today is.
const path = 'calendar?view=sevenDays';

const loaded = ({ page }: Stage) => page.locator('[aria-busy=false]').waitFor();
const press = ({ page }: Stage, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();
const narrow = ({ page }: Stage) =>
  page.setViewportSize({ width: 360, height: 740 });
const request = ({ t }: Stage) =>
  new RegExp(`^Andrei Toma, .*${t('status.requested')}`);

export const scenes: WebScene[] = [
  { name: 'week', path: 'calendar', arrange: loaded },
  { name: 'day', path: 'calendar?view=day', arrange: loaded },
  { name: 'seven-days', path: `${path}&cancelled=shown`, arrange: loaded },
  { name: 'empty', path: 'calendar', login: 'newDentist', arrange: loaded },
  { name: 'narrow', path: 'calendar', arrange: narrow },
  { name: 'narrow-week', path: 'calendar?view=week', arrange: narrow },
  { name: 'loading', path, arrange: loading('/calendar', '/appointments') },
  { name: 'failed', path, arrange: failing('/calendar', '/appointments') },
  {
    name: 'offline',
    path,
    async arrange(stage) {
      await stage.page.getByRole('button', { name: request(stage) }).waitFor();
      await stage.goOffline();
    },
  },
  { name: 'appointment', path, arrange: stage => press(stage, request(stage)) },
  {
    name: 'change-time',
    path,
    async arrange(stage) {
      await press(stage, request(stage));
      await press(stage, stage.t('calendar.changeTime'));
    },
  },
  {
    name: 'move',
    path,
    async arrange(stage) {
      await stage.page.getByRole('button', { name: request(stage) }).hover();
      await stage.page.mouse.down();
      await stage.page.mouse.move(600, 600, { steps: 5 });
      await stage.page.mouse.up();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'decline',
    path,
    arrange: stage =>
      press(stage, stage.t('calendar.decisions.declined.action')),
  },
  {
    name: 'new-appointment',
    path,
    arrange: stage =>
      press(stage, stage.t('calendar.offeredTo', { name: 'Andrei Toma' })),
  },
  {
    name: 'find-patient',
    path,
    async arrange(stage) {
      await press(stage, stage.t('calendar.newAppointment'));
      await stage.page.getByRole('combobox').first().fill('tom');
      await stage.page.getByRole('listbox').waitFor();
    },
  },
  {
    name: 'block-refused',
    path,
    async arrange(stage) {
      const { page, t } = stage;
      await page.getByRole('article').getByRole('button').first().click();
      await press(stage, t('common.close'));
      await press(stage, t('calendar.block.action'));
      await page.getByLabel(t('calendar.block.wholeDays')).check();
      await page.getByLabel(t('calendar.block.note')).press('Enter');
      await page.getByText(t('calendar.block.inTheWay')).waitFor();
    },
  },
  {
    name: 'remove-block',
    path,
    arrange: stage => press(stage, 'Supplier visit'),
  },
];
