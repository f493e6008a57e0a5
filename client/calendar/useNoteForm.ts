import {
  appointmentEditBody,
  type Appointment,
} from '@molaro/core/api/appointments';
import { useForm } from 'react-hook-form';
import { formResolver } from '../formResolver';
import { useEditAppointment } from '../queries/appointments';

const noteSchema = appointmentEditBody.pick({ dentistNote: true });

const noteOf = ({ dentistNote }: Appointment) => ({
  dentistNote: dentistNote ?? '',
});

/** The private note. It follows edits made on another device, but never over what is being typed. */
export function useNoteForm(appointment: Appointment, onSaved: () => void) {
  const { id, version } = appointment;
  const save = useEditAppointment();
  const form = useForm({
    resolver: formResolver(noteSchema),
    values: noteOf(appointment),
    resetOptions: { keepDirtyValues: true },
  });

  function finish(saved: Appointment) {
    form.reset(noteOf(saved), { keepDirtyValues: false });
    onSaved();
  }

  const submit = form.handleSubmit(note =>
    save.mutate({ id, version, ...note }, { onSuccess: finish }),
  );
  return { form, submit, save };
}
