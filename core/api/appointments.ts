import * as z from 'zod';
import type { FieldProblem } from '../errors';
import type { Timed } from '../intervals';
import { MAX_NOTE_LENGTH, MAX_REASON_LENGTH } from '../limits';
import { minutesBetween } from '../time';
import { appointmentStatuses, roles } from '../vocabulary';
import {
  dateField,
  idField,
  instantField,
  nameField,
  optionalText,
  problem,
  requiredText,
  visitMinutesField,
} from './fields';
import { pageQuery } from './pages';
import { patientSchema } from './patients';
import { phoneField } from './phoneField';

const statusField = z.enum(appointmentStatuses);

export const appointmentSchema = z.object({
  id: z.string(),
  dentistId: z.string(),
  /** The account that booked; null for a walk-in. `patient` is who the visit is for. */
  patientId: z.string().nullable(),
  familyMemberId: z.string().nullable(),
  walkInName: z.string().nullable(),
  walkInPhone: z.string().nullable(),
  startAt: z.string(),
  endAt: z.string(),
  timezone: z.string(),
  status: statusField,
  reason: z.string().nullable(),
  /** Only in replies to the dentist. */
  dentistNote: z.string().nullable().optional(),
  cancelledBy: z.enum(roles).nullable(),
  /** Also holds the note of a decline. */
  cancelReason: z.string().nullable(),
  reminderSentAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
  visitTypeId: z.string().nullable(),
  /** As it was when booked. */
  visitType: z
    .object({ name: z.string(), price: z.number().nullable() })
    .nullable(),
  /** On a request to move: the appointment that it would replace, and that one's start. */
  replacesId: z.string().nullable(),
  replacesStartAt: z.string().nullable(),
  /** On a confirmed appointment: the unanswered request to move it. */
  moveRequestId: z.string().nullable(),
  /** On an appointment that an accepted move cancelled. */
  replacedById: z.string().nullable(),
  wantsEarlier: z.boolean(),
  dentist: z.object({
    displayName: z.string(),
    deleted: z.boolean(),
    clinicName: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    offersEarlierTimes: z.boolean(),
  }),
  patient: patientSchema,
});
export type Appointment = z.output<typeof appointmentSchema>;

/**
 * POST /appointments. A patient sends `dentistId`, and the server computes the end.
 * A dentist sends `patientId` or `walkInName`, and `endAt` unless a visit type gives it.
 */
export const newAppointmentBody = z.object({
  startAt: instantField,
  reason: optionalText(MAX_REASON_LENGTH),
  visitTypeId: idField.nullish(),

  dentistId: idField.optional(),
  familyMemberId: idField.nullish(),
  /** A move keeps the length, the visit type and the person of the appointment it replaces. */
  replacesId: idField.nullish(),

  endAt: instantField.optional(),
  /** Any id from GET /patients: a registered patient, a family member or a returning walk-in. */
  patientId: idField.nullish(),
  walkInName: nameField.nullish(),
  walkInPhone: phoneField,
  dentistNote: optionalText(MAX_NOTE_LENGTH),
});
export type NewAppointmentBody = z.output<typeof newAppointmentBody>;

export const newAppointmentHeaders = z.looseObject({
  'idempotency-key': requiredText(200).optional(),
});

/** PATCH /appointments/:id. A new `startAt` without `endAt` keeps the length. */
export const appointmentEditBody = z.object({
  status: statusField.optional(),
  startAt: instantField.optional(),
  endAt: instantField.optional(),
  cancelReason: optionalText(MAX_REASON_LENGTH),
  dentistNote: optionalText(MAX_NOTE_LENGTH),
  wantsEarlier: z.boolean().optional(),
  version: z.int32().min(0).optional(),
});
export type AppointmentEditBody = z.output<typeof appointmentEditBody>;

/** What is wrong with the visit's `endAt`, if anything. */
export function visitLengthProblem({
  startAt,
  endAt,
}: Timed): FieldProblem | undefined {
  const minutes = minutesBetween(startAt, endAt);
  if (minutes <= 0) {
    return 'end_before_start';
  }
  return visitMinutesField.safeParse(Math.round(minutes)).success
    ? undefined
    : 'invalid_visit_length';
}

const dateOrInstant = z.union(
  [dateField, instantField],
  problem('invalid_date'),
);

/** GET /appointments, by start time. */
export const appointmentsQuery = pageQuery.extend({
  /** Inclusive clinic dates, or instants. */
  from: dateOrInstant.optional(),
  to: dateOrInstant.optional(),
  status: statusField.optional(),
  /**
   * `upcoming`: active and not yet ended. `history`: all the others.
   * `requests`: waiting for an answer. `toMark`: confirmed and ended.
   */
  view: z.enum(['upcoming', 'history', 'requests', 'toMark']).optional(),
  /** One person's, by the id from GET /patients. */
  patientId: idField.optional(),
  /** `history` runs newest first, and everything else oldest first, unless this says otherwise. */
  order: z.enum(['oldest', 'newest']).optional(),
});
export type AppointmentsQuery = z.output<typeof appointmentsQuery>;
