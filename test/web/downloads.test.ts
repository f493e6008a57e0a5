import { signUpDentist } from '../support/people';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, world, signIn }) => {
  // Any route turns off the browser's cache, where earlier tests have left every page.
  await page.route('**/assets/*', route => route.continue());
  await signIn(await signUpDentist(world), 'patients');
  await expect(page.getByText('No patients yet')).toBeVisible();
});

test('Settings opens for the first time during an outage', async ({
  page,
  network,
}) => {
  network.cut();

  await page.getByRole('link', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test.describe('a page that can’t be downloaded', () => {
  test.beforeEach(async ({ page, network }) => {
    network.cut();
    await page.getByRole('link', { name: 'Statistics' }).click();
    await expect(page.getByRole('alert')).toContainText(
      'This page needs a connection',
    );
  });

  test('loads on a second try', async ({ page, network }) => {
    network.restore();

    await page.getByRole('button', { name: 'Reload' }).click();

    await expect(
      page.getByRole('heading', { name: 'Statistics' }),
    ).toBeVisible();
  });

  test('still says why after a visit to another page', async ({ page }) => {
    await page.getByRole('link', { name: 'Patients' }).click();
    await expect(page.getByText('No patients yet')).toBeVisible();

    await page.getByRole('link', { name: 'Statistics' }).click();

    await expect(page.getByRole('alert')).toContainText(
      'This page needs a connection',
    );
  });
});

test('a page whose file a deploy removed opens by itself', async ({
  page,
  browserWindow,
}) => {
  const gone = route => route.fulfill({ status: 404 });
  await page.route('**/StatisticsPage-*.js', gone, { times: 1 });
  // The app asks with HEAD whether its own script is gone too.
  await page.route('**/index-*.js', route =>
    route.request().method() === 'HEAD' ? gone(route) : route.continue(),
  );

  await page.getByRole('link', { name: 'Statistics' }).click();

  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeVisible();
  expect(browserWindow.errors.pop()).toContain('404');
});
