import { usePatient } from '@molaro/client/queries/patients';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingDialog } from './LoadingDialog';
import { NewAppointmentDialog } from './NewAppointmentDialog';

interface Props extends ComponentProps<typeof NewAppointmentDialog> {
  patientId: string;
}

export function NewAppointmentForPatient({ patientId, ...props }: Props) {
  const { t } = useTranslation();
  const patient = usePatient(patientId);
  return patient.data ? (
    <NewAppointmentDialog
      {...props}
      draft={{ ...props.draft, patient: patient.data }}
    />
  ) : (
    <LoadingDialog
      title={t('calendar.newAppointment')}
      query={patient}
      onClose={props.onClose}
    />
  );
}
