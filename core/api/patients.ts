import * as z from 'zod';
import { MAX_QUERY_LENGTH } from '../limits';
import { text } from './fields';
import { pageQuery } from './pages';
import { statusCountsSchema } from './statistics';

const patientKinds = ['registered', 'family', 'walk_in'] as const;
export type PatientKind = (typeof patientKinds)[number];

/** The person in the chair, as one dentist knows them. */
export const patientSchema = z.object({
  /** A registered patient's user id, a family member's id, or a walk-in's own. */
  id: z.string(),
  kind: z.enum(patientKinds),
  /** The user who gets this person's notices and messages; null for a walk-in. */
  accountId: z.string().nullable(),
  fullName: z.string(),
  deleted: z.boolean(),
  phone: z.string().nullable(),
  birthYear: z.number().nullable(),
  /** The account holder's name, for a family member. */
  bookedBy: z.string().nullable(),
  /** Completed appointments. */
  visitCount: z.number(),
  noShowCount: z.number(),
});
export type Patient = z.output<typeof patientSchema>;

export const listedPatientSchema = patientSchema.extend({
  lastVisitAt: z.string().nullable(),
  nextVisitAt: z.string().nullable(),
  dueForRecall: z.boolean(),
});
export type ListedPatient = z.output<typeof listedPatientSchema>;

/** GET /patients/:id. The appointments themselves: GET /appointments?patientId= */
export const patientDetailSchema = listedPatientSchema.extend({
  counts: statusCountsSchema,
});
export type PatientDetail = z.output<typeof patientDetailSchema>;

/** GET /patients, by name. */
export const patientsQuery = pageQuery.extend({
  /** A name or a phone number, or part of one. */
  q: text(MAX_QUERY_LENGTH).optional(),
  /** Only those who are due for a check-up. */
  due: z.stringbool().optional(),
});
export type PatientsQuery = z.output<typeof patientsQuery>;
