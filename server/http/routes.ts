import { supportSchema } from '@molaro/core/api/accounts';
import { sql } from 'kysely';
import * as z from 'zod';
import { accountRoutes } from '../accounts/accountRoutes';
import { signInRoutes } from '../accounts/signInRoutes';
import { appointmentRoutes } from '../appointments/routes';
import { calendarRoutes } from '../calendar/routes';
import { chatRoutes } from '../chat/routes';
import type { Context } from '../context';
import { dentistRoutes } from '../dentists/routes';
import { familyRoutes } from '../family/routes';
import { notificationRoutes } from '../notifications/routes';
import { offerRoutes } from '../offers/routes';
import { patientRoutes } from '../patients/routes';
import { placeRoutes } from '../places/routes';
import { statisticsRoutes } from '../statistics/routes';
import { visitTypeRoutes } from '../visitTypes/routes';
import type { Api } from './api';

const features = [
  signInRoutes,
  accountRoutes,
  placeRoutes,
  dentistRoutes,
  appointmentRoutes,
  calendarRoutes,
  patientRoutes,
  statisticsRoutes,
  chatRoutes,
  notificationRoutes,
  visitTypeRoutes,
  familyRoutes,
  offerRoutes,
];

export function addRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' };
    },
  );

  api.get(
    '/support',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Where to write for help',
        response: { 200: supportSchema },
      },
    },
    async () => ({ email: context.settings.supportEmail }),
  );

  features.forEach(addFeature => addFeature(api, context));
}
