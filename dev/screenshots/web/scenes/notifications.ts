import { tokenFor } from '../tokenFor';
import { failing, loading } from '../trouble';
import type { WebScene } from '../WebScene';

const path = 'notifications';

export const scenes: WebScene[] = [
  { name: 'loading', path, arrange: loading('/notifications') },
  { name: 'failed', path, arrange: failing('/notifications') },
  { name: 'list', path },
  { name: 'empty', path, login: 'newDentist' },
  {
    name: 'toast',
    path,
    login: 'newDentist',
    async arrange({ page, t, server }) {
      await page.getByText(t('notifications.empty')).waitFor();
      const { request } = page;
      const bearer = (token: string | null) => ({
        authorization: `Bearer ${token}`,
      });
      const dentist = await (
        await request.get('/me', {
          headers: bearer(await page.evaluate('localStorage.token')),
        })
      ).json();
      const { nextSlots } = await (
        await request.get(`/dentists/${dentist.id}`)
      ).json();
      await request.post('/appointments', {
        headers: bearer(await tokenFor('patient', request, server)),
        data: { dentistId: dentist.id, startAt: nextSlots[0].startAt },
        failOnStatusCode: true,
      });
      await page.getByRole('alert').waitFor();
    },
  },
];
