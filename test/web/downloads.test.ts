import { signUpDentist } from '../support/people';
import { expect, test } from './support/fixtures';

// The shared window has every page in its cache.
test.use({ ownWindow: {} });

test.beforeEach(async ({ page, world, signIn }) => {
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

test('a page that can’t be downloaded says so and loads on a second try', async ({
  page,
  network,
}) => {
  network.cut();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'Statistics' }).click();
  await expect(page.getByRole('alert')).toContainText('Something went wrong');

  network.restore();
  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeVisible();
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
