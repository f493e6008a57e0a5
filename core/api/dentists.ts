import * as z from 'zod';
import { MAX_QUERY_LENGTH } from '../limits';
import {
  dateField,
  idField,
  latitudeField,
  longitudeField,
  queryNumber,
  text,
  visitMinutesField,
} from './fields';
import { pageQuery } from './pages';
import { bothCoordinatesOrNeither } from './places';
import { visitTypeSchema } from './visitTypes';
import { workingRangeSchema } from './workingHours';

const slotSchema = z.object({ startAt: z.string(), endAt: z.string() });
export type Slot = z.output<typeof slotSchema>;

export const dentistSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  clinicName: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
  slotMinutes: z.number(),
  distanceKm: z.number().optional(),
  /** Up to three, within four weeks. */
  nextSlots: z.array(slotSchema),
});
export type Dentist = z.output<typeof dentistSchema>;

export const dentistDetailSchema = dentistSchema.extend({
  workingHours: z.array(workingRangeSchema),
  visitTypes: z.array(visitTypeSchema),
});
export type DentistDetail = z.output<typeof dentistDetailSchema>;

const position = {
  lat: queryNumber(latitudeField).optional(),
  lon: queryNumber(longitudeField).optional(),
};

/** GET /dentists. With a position it is one page: the nearest 50 within 50 km. */
export const dentistsQuery = pageQuery
  .extend({ q: text(MAX_QUERY_LENGTH).optional(), ...position })
  .superRefine(bothCoordinatesOrNeither);
export type DentistsQuery = z.output<typeof dentistsQuery>;

/** GET /dentists/:id */
export const dentistQuery = z
  .object(position)
  .superRefine(bothCoordinatesOrNeither);

/** GET /dentists/:id/slots and GET /dentists/:id/next-free-day */
export const slotsQuery = z.object({
  /** Today at the clinic, when left out. */
  from: dateField.optional(),
  visitTypeId: idField.optional(),
  /** The length of a visit that is being moved. */
  minutes: queryNumber(visitMinutesField).optional(),
});
export type SlotsQuery = z.output<typeof slotsQuery>;

export const slotWeekSchema = z.object({
  timezone: z.string(),
  days: z.array(z.object({ date: z.string(), slots: z.array(slotSchema) })),
});
export type SlotWeek = z.output<typeof slotWeekSchema>;

export const nextFreeDaySchema = z.object({ date: z.string().nullable() });
export type NextFreeDay = z.output<typeof nextFreeDaySchema>;
