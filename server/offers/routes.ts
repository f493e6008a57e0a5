import { appointmentSchema } from '@molaro/core/api/appointments';
import { idParams } from '@molaro/core/api/fields';
import { offerSchema } from '@molaro/core/api/offers';
import { pageOf } from '@molaro/core/api/pages';
import type { Context } from '../context';
import { onlyPage } from '../db/paging';
import { noContent, type Api } from '../http/api';
import { acceptOffer, declineOffer } from './answerOffer';
import { listOffers } from './listOffers';

const config = { access: 'patient' } as const;

export function offerRoutes(api: Api, context: Context): void {
  api.get(
    '/offers',
    {
      config,
      schema: {
        summary: 'Open offers of an earlier time',
        response: { 200: pageOf(offerSchema) },
      },
    },
    async ({ caller }) => onlyPage(await listOffers(context, caller.id)),
  );

  api.post(
    '/offers/:id/accept',
    {
      config,
      schema: {
        summary: 'Take the earlier time',
        params: idParams,
        response: { 200: appointmentSchema },
      },
    },
    ({ caller, params }) => acceptOffer(context, caller.id, params.id),
  );

  api.post(
    '/offers/:id/decline',
    {
      config,
      schema: {
        summary: 'Keep the booked time',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await declineOffer(context, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
