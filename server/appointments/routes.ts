import {
  appointmentEditBody,
  appointmentSchema,
  appointmentsQuery,
  newAppointmentBody,
  newAppointmentHeaders,
} from '@molaro/core/api/appointments';
import { idParams } from '@molaro/core/api/fields';
import { pageOf } from '@molaro/core/api/pages';
import { partyOf } from '../accounts/caller';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { loadAppointment } from './appointmentView';
import { createAppointment } from './createAppointment';
import { editAppointment } from './editAppointment';
import { listAppointments } from './listAppointments';

export function appointmentRoutes(api: Api, context: Context): void {
  api.post(
    '/appointments',
    {
      schema: {
        summary: 'Request a slot as a patient, or book as a dentist',
        headers: newAppointmentHeaders,
        body: newAppointmentBody,
        response: { 201: appointmentSchema },
      },
    },
    async ({ caller, body, headers }, reply) =>
      reply
        .code(201)
        .send(
          await createAppointment(
            context,
            partyOf(caller),
            body,
            headers['idempotency-key'],
          ),
        ),
  );

  api.get(
    '/appointments',
    {
      schema: {
        summary: 'The caller’s appointments',
        querystring: appointmentsQuery,
        response: { 200: pageOf(appointmentSchema) },
      },
    },
    ({ caller, query }) => listAppointments(context, partyOf(caller), query),
  );

  api.get(
    '/appointments/:id',
    {
      schema: {
        summary: 'One appointment',
        params: idParams,
        response: { 200: appointmentSchema },
      },
    },
    ({ caller, params }) =>
      loadAppointment(
        { database: context.database, now: context.clock.now() },
        partyOf(caller),
        params.id,
      ),
  );

  api.patch(
    '/appointments/:id',
    {
      schema: {
        summary: 'Change the status, the time or the note',
        params: idParams,
        body: appointmentEditBody,
        response: { 200: appointmentSchema },
      },
    },
    ({ caller, params, body }) =>
      editAppointment(context, partyOf(caller), params.id, body),
  );
}
