import { statisticsQuery, statisticsSchema } from '@molaro/core/api/statistics';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { loadStatistics } from './loadStatistics';

export function statisticsRoutes(api: Api, context: Context): void {
  api.get(
    '/statistics',
    {
      config: { access: 'dentist' },
      schema: {
        summary: 'Appointments by status and week',
        querystring: statisticsQuery,
        response: { 200: statisticsSchema },
      },
    },
    ({ caller, query }) => loadStatistics(context, caller.id, query),
  );
}
