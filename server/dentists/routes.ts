import {
  dentistDetailSchema,
  dentistQuery,
  dentistSchema,
  dentistsQuery,
  nextFreeDaySchema,
  slotsQuery,
  slotWeekSchema,
} from '@molaro/core/api/dentists';
import { idParams } from '@molaro/core/api/fields';
import { pageOf } from '@molaro/core/api/pages';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { loadDentist, positionIn } from './dentistView';
import { findNextFreeDay, loadSlotWeek } from './freeSlots';
import { searchDentists } from './searchDentists';

const config = { access: 'public' } as const;

export function dentistRoutes(api: Api, context: Context): void {
  api.get(
    '/dentists',
    {
      config,
      schema: {
        summary: 'Search dentists by text and position',
        querystring: dentistsQuery,
        response: { 200: pageOf(dentistSchema) },
      },
    },
    ({ query }) => searchDentists(context, query),
  );

  api.get(
    '/dentists/:id',
    {
      config,
      schema: {
        summary: 'One dentist',
        params: idParams,
        querystring: dentistQuery,
        response: { 200: dentistDetailSchema },
      },
    },
    ({ params, query }) => loadDentist(context, params.id, positionIn(query)),
  );

  api.get(
    '/dentists/:id/slots',
    {
      config,
      schema: {
        summary: 'Seven days of free slots',
        params: idParams,
        querystring: slotsQuery,
        response: { 200: slotWeekSchema },
      },
    },
    ({ params, query }) => loadSlotWeek(context, params.id, query),
  );

  api.get(
    '/dentists/:id/next-free-day',
    {
      config,
      schema: {
        summary: 'The first day with a free slot',
        params: idParams,
        querystring: slotsQuery,
        response: { 200: nextFreeDaySchema },
      },
    },
    ({ params, query }) => findNextFreeDay(context, params.id, query),
  );
}
