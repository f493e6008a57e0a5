import { signUpDentist, signUpPatient } from '../support/people';
import { requestVisit, walkInVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ page, world, signIn }) => {
  dentist = await signUpDentist(world);
  await walkInVisit(dentist, '2027-02-01 09:00', { walkInName: 'Vlad Oprea' });
  await signIn(dentist, 'patients');
  await expect(page.getByText('Vlad Oprea')).toBeVisible();
});

const offlineBanner = page => page.getByText('Offline', { exact: true });

test('a new request is counted in the sidebar and the tab’s title', async ({
  page,
  world,
}) => {
  await requestVisit(await signUpPatient(world), dentist, '2027-02-01 10:00');

  await expect(
    page.getByRole('link', { name: 'Calendar, 1 new' }),
  ).toBeVisible();
  await expect(page).toHaveTitle('(1) Patients · Molaro');
});

test('the first key stop skips the sidebar', async ({ page }) => {
  await page.keyboard.press('Tab');
  await expect(
    page.getByRole('link', { name: 'Skip to content' }),
  ).toBeInViewport();

  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a list stays readable under the offline banner', async ({
  page,
  network,
}) => {
  network.cut();

  await expect(offlineBanner(page)).toBeVisible();
  await expect(page.getByText('Vlad Oprea')).toBeVisible();
});

test('what happened during an outage appears once it ends', async ({
  page,
  network,
}) => {
  network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await walkInVisit(dentist, '2027-02-01 10:00', { walkInName: 'Dan Ilieș' });

  network.restore();

  await expect(page.getByText('Dan Ilieș')).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
});

test('an unknown address gets an accessible not-found page', async ({
  page,
}) => {
  await page.goto('no-such-page');

  await expect(page.getByText('Page not found')).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a Romanian tablet', () => {
  test.use({
    ownWindow: { locale: 'ro-RO', viewport: { width: 820, height: 1180 } },
  });

  test('the page speaks Romanian and declares it', async ({ page }) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'Pacienți',
    );
    await expect(page.locator('html')).toHaveAttribute('lang', 'ro');
  });

  test('the navigation and the whole list fit the screen', async ({ page }) => {
    await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('table')).toBeInViewport({ ratio: 1 });
  });
});
