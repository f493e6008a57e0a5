import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useRescheduleForm } from '@molaro/client/calendar/useRescheduleForm';
import { useAppointment } from '@molaro/client/queries/appointments';
import type { Appointment } from '@molaro/core/api/appointments';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowInCalendar } from '../../components/calendar/useShowInCalendar';
import { VisitTimeFields } from '../../components/calendar/VisitTimeFields';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryScreen } from '../../components/common/QueryView';
import { SaveButton } from '../../components/common/SaveButton';
import { ScrollScreen } from '../../components/common/Screen';
import { useToast } from '../../components/common/Toast';
import type { ScreenProps } from '../../routes/routeList';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  const query = useAppointment(route.params.appointmentId);
  return (
    <QueryScreen query={query}>
      {appointment => <RescheduleForm appointment={appointment} />}
    </QueryScreen>
  );
}

function RescheduleForm({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const toast = useToast();
  const showInCalendar = useShowInCalendar();
  const { form, submit, save } = useRescheduleForm(appointment, moved => {
    toast(t('calendar.move.done'));
    showInCalendar(moved);
  });

  return (
    <ScrollScreen
      footer={
        <SaveButton
          label={t('calendar.move.confirm')}
          error={save.error}
          busy={save.isPending}
          disabled={!form.formState.isDirty}
          onPress={submit}
        />
      }
    >
      <Card>
        <PersonRow
          name={words.name(appointment.patient)}
          detail={words.period(appointment)}
        />
      </Card>
      <Card>
        <FormProvider {...form}>
          <VisitTimeFields movedId={appointment.id} />
        </FormProvider>
        <Notice text={words.moveNotice(appointment)} />
      </Card>
    </ScrollScreen>
  );
}
