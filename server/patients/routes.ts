import { idParams } from '@molaro/core/api/fields';
import { pageOf } from '@molaro/core/api/pages';
import {
  listedPatientSchema,
  patientDetailSchema,
  patientsQuery,
} from '@molaro/core/api/patients';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listPatients, loadPatient } from './listPatients';

const config = { access: 'dentist' } as const;

export function patientRoutes(api: Api, context: Context): void {
  api.get(
    '/patients',
    {
      config,
      schema: {
        summary: 'The dentist’s patients',
        querystring: patientsQuery,
        response: { 200: pageOf(listedPatientSchema) },
      },
    },
    ({ caller, query }) => listPatients(context, caller.id, query),
  );

  api.get(
    '/patients/:id',
    {
      config,
      schema: {
        summary: 'One patient, with visit counts',
        params: idParams,
        response: { 200: patientDetailSchema },
      },
    },
    ({ caller, params }) => loadPatient(context, caller.id, params.id),
  );
}
