import {
  newAppointmentBody,
  type Appointment,
} from '@molaro/core/api/appointments';
import { nameField, problem } from '@molaro/core/api/fields';
import { patientSchema, type Patient } from '@molaro/core/api/patients';
import { useForm, useWatch } from 'react-hook-form';
import { formResolver } from '../formResolver';
import { useCreateAppointment } from '../queries/appointments';
import { useVisitTypes } from '../queries/visitTypes';
import { useSchedule } from './useSchedule';
import { timesOf, visitTimeSchema, type TimeDraft } from './visitTime';

const formSchema = newAppointmentBody
  .pick({ walkInPhone: true, visitTypeId: true, reason: true })
  .extend({
    ...visitTimeSchema.shape,
    /** Without one, `name` and `walkInPhone` make a new walk-in. */
    patient: patientSchema.nullable(),
    // The same field searches by phone, and a number that found nobody is no name.
    name: nameField.regex(/[^\d\s+().-]/, problem('invalid')),
  });

export interface AppointmentDraft extends TimeDraft {
  patient?: Patient;
}

export type NewAppointmentForm = ReturnType<typeof useNewAppointmentForm>;

export function useNewAppointmentForm(
  draft: AppointmentDraft,
  onBooked: (appointment: Appointment) => void,
) {
  const { timezone, slotMinutes } = useSchedule();
  const visitTypes = useVisitTypes().data ?? [];
  const save = useCreateAppointment();
  const form = useForm({
    resolver: formResolver(formSchema),
    defaultValues: {
      patient: draft.patient ?? null,
      name: draft.patient?.fullName ?? '',
      walkInPhone: '',
      visitTypeId: null,
      date: draft.date,
      time: draft.time ?? '',
      minutes: draft.minutes ?? slotMinutes,
      reason: '',
    },
  });
  const [patient, visitTypeId] = useWatch({
    control: form.control,
    name: ['patient', 'visitTypeId'],
  });

  function choosePatient(chosen: Patient | null) {
    form.setValue('patient', chosen, { shouldDirty: true });
    form.setValue('name', chosen?.fullName ?? '');
    form.setValue('walkInPhone', '');
    form.clearErrors(['name', 'walkInPhone']);
  }

  function chooseVisitType(id: string | null) {
    const visitType = visitTypes.find(candidate => candidate.id === id);
    form.setValue('visitTypeId', id);
    form.setValue('minutes', visitType?.minutes ?? slotMinutes);
  }

  const submit = form.handleSubmit(values =>
    save.mutate(
      {
        ...(values.patient
          ? { patientId: values.patient.id }
          : { walkInName: values.name, walkInPhone: values.walkInPhone }),
        ...timesOf(values, timezone),
        visitTypeId: values.visitTypeId,
        reason: values.reason,
      },
      { onSuccess: onBooked },
    ),
  );

  return {
    form,
    patient,
    choosePatient,
    visitTypes,
    visitTypeId,
    chooseVisitType,
    submit,
    save,
  };
}
