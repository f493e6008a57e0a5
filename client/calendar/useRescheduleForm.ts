import type { Appointment } from '@molaro/core/api/appointments';
import { useForm } from 'react-hook-form';
import { formResolver } from '../formResolver';
import { useEditAppointment } from '../queries/appointments';
import { useSchedule } from './useSchedule';
import { timesOf, visitTimeOf, visitTimeSchema } from './visitTime';

export function useRescheduleForm(
  appointment: Appointment,
  onMoved: (appointment: Appointment) => void,
) {
  const { id, version } = appointment;
  const { timezone } = useSchedule();
  const save = useEditAppointment();
  const form = useForm({
    resolver: formResolver(visitTimeSchema),
    defaultValues: visitTimeOf(appointment, timezone),
  });
  const submit = form.handleSubmit(visit =>
    save.mutate(
      { id, version, ...timesOf(visit, timezone) },
      { onSuccess: onMoved },
    ),
  );
  return { form, submit, save };
}
