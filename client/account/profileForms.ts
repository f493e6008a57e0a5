import {
  dentistProfileBody,
  type DentistProfile,
  type User,
} from '@molaro/core/api/accounts';
import {
  birthYearField,
  latitudeField,
  longitudeField,
  nameField,
  problem,
} from '@molaro/core/api/fields';
import { phoneField } from '@molaro/core/api/phoneField';
import { bothCoordinatesOrNeither } from '@molaro/core/api/places';
import { passwordField } from '@molaro/core/api/signIn';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { readablePhone } from '../formats/phoneNumber';
import { formResolver } from '../formResolver';
import { numberOf, textOf, typedNumber } from './typedNumber';

// The parts of a profile. Set-up and Settings show the same forms, and save them differently.

const USUAL_SLOT_MINUTES = 30;

/** Only set-up shows it. */
const optionalPassword = z.preprocess(
  (typed: string) => typed || null,
  passwordField.nullable(),
);

const patientSchema = z.object({
  fullName: nameField,
  phone: phoneField,
  birthYear: typedNumber(birthYearField),
  password: optionalPassword,
});

export const clinicSchema = z.object({
  displayName: nameField,
  clinicName: nameField,
  phone: phoneField.refine(Boolean, problem('required')),
  password: optionalPassword,
});

const coordinateOf = (typed: string) => numberOf(typed) ?? undefined;

export const pinSchema = z.object({
  lat: z.preprocess(coordinateOf, latitudeField.optional()),
  lon: z.preprocess(coordinateOf, longitudeField.optional()),
});

// A blank place means the best match, and a blank pin means the centre of the place.
export const locationSchema = pinSchema
  .extend({
    address: dentistProfileBody.shape.address,
    placeId: z.string().transform(id => id || undefined),
  })
  .superRefine(bothCoordinatesOrNeither);

const hoursSchema = z.object({
  slotMinutes: typedNumber(dentistProfileBody.shape.slotMinutes),
  workingHours: dentistProfileBody.shape.workingHours,
});

export type PatientForm = ReturnType<typeof usePatientForm>;
export type ClinicForm = ReturnType<typeof useClinicForm>;
export type LocationForm = ReturnType<typeof useLocationForm>;
export type HoursForm = ReturnType<typeof useHoursForm>;

export function usePatientForm(saved?: User) {
  return useForm({
    resolver: formResolver(patientSchema),
    defaultValues: {
      fullName: saved?.fullName ?? '',
      phone: readablePhone(saved?.phone ?? ''),
      birthYear: textOf(saved?.birthYear),
      password: '',
    },
  });
}

export function useClinicForm(saved?: User) {
  return useForm({
    resolver: formResolver(clinicSchema),
    defaultValues: {
      displayName: saved?.dentist?.displayName ?? '',
      clinicName: saved?.dentist?.clinicName ?? '',
      phone: readablePhone(saved?.phone ?? ''),
      password: '',
    },
  });
}

export function useLocationForm(saved?: DentistProfile) {
  return useForm({
    resolver: formResolver(locationSchema),
    defaultValues: {
      address: saved?.address ?? '',
      placeId: saved?.placeId ?? '',
      lat: textOf(saved?.lat),
      lon: textOf(saved?.lon),
    },
  });
}

export function useHoursForm(saved?: DentistProfile) {
  return useForm({
    resolver: formResolver(hoursSchema),
    defaultValues: {
      slotMinutes: textOf(saved?.slotMinutes ?? USUAL_SLOT_MINUTES),
      workingHours: saved?.workingHours ?? [],
    },
  });
}
