import { useNewAppointmentForm } from '@molaro/client/calendar/useNewAppointmentForm';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import Ban from 'lucide-react-native/icons/ban';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/calendar/ChoiceField';
import { PatientFields } from '../../components/calendar/PatientFields';
import { useShowInCalendar } from '../../components/calendar/useShowInCalendar';
import { VisitTimeFields } from '../../components/calendar/VisitTimeFields';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { SaveButton } from '../../components/common/SaveButton';
import { ScrollScreen } from '../../components/common/Screen';
import { useToast } from '../../components/common/Toast';
import type { ScreenProps } from '../../routes/routeList';

export function NewAppointmentScreen({
  route,
  navigation,
}: ScreenProps<'NewAppointment'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const showInCalendar = useShowInCalendar();
  const booking = useNewAppointmentForm(route.params, appointment => {
    toast(t('calendar.booked'));
    showInCalendar(appointment);
  });
  const { form, visitTypes, save } = booking;

  return (
    <ScrollScreen
      footer={
        <SaveButton
          label={t('calendar.book')}
          error={save.error}
          busy={save.isPending}
          onPress={booking.submit}
        />
      }
    >
      <Card>
        <PatientFields booking={booking} />
      </Card>
      <Card>
        {visitTypes.length > 0 && (
          <ChoiceField
            label={t('calendar.visitType')}
            choices={visitTypes.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            selected={booking.visitTypeId ?? null}
            onSelect={id =>
              booking.chooseVisitType(id === booking.visitTypeId ? null : id)
            }
          />
        )}
        <FormProvider {...form}>
          <VisitTimeFields />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('calendar.reason')}
          hint={t('calendar.reasonHint')}
          maxLength={MAX_REASON_LENGTH}
        />
      </Card>
      <Button
        variant="plain"
        icon={Ban}
        label={t('calendar.block.instead')}
        onPress={() => navigation.replace('BlockTime', route.params)}
      />
      <LeaveGuard
        hasChanges={form.formState.isDirty}
        saveStatus={save.status}
      />
    </ScrollScreen>
  );
}
