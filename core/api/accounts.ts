import * as z from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_RECALL_MONTHS,
  MAX_SLOT_MINUTES,
  MIN_SLOT_MINUTES,
} from '../limits';
import { languages, roles } from '../vocabulary';
import {
  birthYearField,
  latitudeField,
  longitudeField,
  nameField,
  problem,
  requiredText,
} from './fields';
import { phoneField } from './phoneField';
import { bothCoordinatesOrNeither } from './places';
import { workingHoursField, workingRangeSchema } from './workingHours';

const dentistProfileSchema = z.object({
  displayName: z.string(),
  clinicName: z.string(),
  address: z.string(),
  placeId: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
  slotMinutes: z.number(),
  workingHours: z.array(workingRangeSchema),
  offersEarlierTimes: z.boolean(),
  recallMonths: z.number().nullable(),
});
export type DentistProfile = z.output<typeof dentistProfileSchema>;

/** GET /me */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Null, with an empty name, until the profile is first saved. */
  role: z.enum(roles).nullable(),
  fullName: z.string(),
  phone: z.string().nullable(),
  birthYear: z.number().nullable(),
  language: z.enum(languages),
  pushEnabled: z.boolean(),
  recallEnabled: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
  dentist: dentistProfileSchema.nullable(),
});
export type User = z.output<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;

export const dentistProfileBody = z
  .object({
    displayName: nameField,
    clinicName: nameField,
    address: requiredText(MAX_ADDRESS_LENGTH),
    placeId: requiredText(40).optional(),
    lat: latitudeField.optional(),
    lon: longitudeField.optional(),
    slotMinutes: z
      .int(problem('invalid_slot_length'))
      .min(MIN_SLOT_MINUTES, problem('invalid_slot_length'))
      .max(MAX_SLOT_MINUTES, problem('invalid_slot_length')),
    workingHours: workingHoursField,
    offersEarlierTimes: z.boolean().optional(),
    recallMonths: z.int().min(1).max(MAX_RECALL_MONTHS).nullish(),
  })
  .superRefine(bothCoordinatesOrNeither);
export type DentistProfileBody = z.output<typeof dentistProfileBody>;

/** PATCH /me/preferences, which answers with the user. */
export const preferencesBody = z.object({
  language: z.enum(languages).optional(),
  pushEnabled: z.boolean().optional(),
  recallEnabled: z.boolean().optional(),
});
export type PreferencesBody = z.output<typeof preferencesBody>;

/** PUT /me. A field that is left out keeps its value; a new dentist must send `dentist`. */
export const profileBody = preferencesBody.extend({
  role: z.enum(roles),
  fullName: nameField,
  phone: phoneField,
  birthYear: birthYearField,
  dentist: dentistProfileBody.nullish(),
});
export type ProfileBody = z.output<typeof profileBody>;

/** PUT /me/device */
export const deviceBody = z.object({
  token: requiredText(512),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceBody = z.output<typeof deviceBody>;

/** GET /support, public. */
export const supportSchema = z.object({ email: z.string() });
export type Support = z.output<typeof supportSchema>;
