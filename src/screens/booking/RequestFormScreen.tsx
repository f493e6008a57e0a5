import { failedWith } from '@molaro/client/connection/ApiError';
import { formResolver } from '@molaro/client/formResolver';
import { useDentist } from '@molaro/client/queries/dentists';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import { newAppointmentBody } from '@molaro/core/api/appointments';
import type { DentistDetail } from '@molaro/core/api/dentists';
import { isTooLateToWithdraw } from '@molaro/core/appointmentRules';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import { addMilliseconds, MINUTE } from '@molaro/core/time';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoveNotice } from '../../components/booking/MoveNotice';
import { PersonPicker } from '../../components/booking/PersonPicker';
import { useVisitRequest } from '../../components/booking/useVisitRequest';
import { VisitTypePicker } from '../../components/booking/VisitTypePicker';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DateTimeRows } from '../../components/common/DateTimeRows';
import { Divider } from '../../components/common/Divider';
import { FailureNotice } from '../../components/common/FailureNotice';
import { FormTextField } from '../../components/common/FormTextField';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Notice } from '../../components/common/Notice';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryScreen } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { useToast } from '../../components/common/Toast';
import { useAskForPush } from '../../components/notifications/useAskForPush';
import type { ScreenProps } from '../../routes/routeList';

type Props = ScreenProps<'RequestForm'>;

const resolver = formResolver(newAppointmentBody.pick({ reason: true }));

export function RequestFormScreen(props: Props) {
  const query = useDentist(props.route.params.dentistId);
  return (
    <QueryScreen query={query}>
      {dentist => <RequestForm dentist={dentist} {...props} />}
    </QueryScreen>
  );
}

function RequestForm({
  dentist,
  route,
  navigation,
}: Props & { dentist: DentistDetail }) {
  const { startAt, ...choices } = route.params;
  const { timezone } = dentist;
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const toast = useToast();
  const askForPush = useAskForPush();
  const request = useVisitRequest(dentist, route.params);
  const { creation, visit } = request;
  const endAt = addMilliseconds(startAt, visit.minutes * MINUTE);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { reason: '' },
  });

  function showAppointments() {
    navigation.popTo('PatientTabs', {
      screen: 'Appointments',
      params: { view: 'upcoming' },
    });
  }

  function chooseAnotherTime() {
    creation.reset();
    navigation.push('ChooseTime', {
      ...choices,
      date: clinicDateOf(startAt, timezone),
    });
  }

  const submit = handleSubmit(({ reason }) =>
    request.send(reason, () => {
      showAppointments();
      toast(t('booking.requestSent'));
      askForPush();
    }),
  );

  const footer = (
    <>
      <FailureNotice error={creation.error} />
      {request.isTooLong && (
        <Notice tone="warning" text={t('booking.visitTooLong')} />
      )}
      {failedWith(creation.error, 'too_many_pending') && (
        <Button
          variant="outlined"
          label={t('booking.seeRequests')}
          onPress={showAppointments}
        />
      )}
      {request.needsAnotherTime ? (
        <Button
          label={t('booking.chooseAnotherTime')}
          onPress={chooseAnotherTime}
        />
      ) : (
        <Button
          label={t('booking.sendRequest')}
          onPress={submit}
          busy={creation.isPending || creation.isSuccess}
          disabled={isOffline}
        />
      )}
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Card>
        <PersonRow name={dentist.displayName} detail={dentist.clinicName} />
        <Divider />
        <View>
          <DateTimeRows visit={{ startAt, endAt }} timezone={timezone} />
        </View>
        {isTooLateToWithdraw(startAt, now) && (
          <Notice tone="warning" text={t('booking.cannotWithdraw')} />
        )}
      </Card>
      <Card>
        {choices.replaces ? (
          <MoveNotice
            currentStartAt={choices.replaces.startAt}
            timezone={timezone}
          />
        ) : (
          <>
            <VisitTypePicker
              dentist={dentist}
              selected={visit.visitType}
              onSelect={visitTypeId => navigation.setParams({ visitTypeId })}
            />
            <PersonPicker
              familyMemberId={request.familyMemberId}
              onSelect={familyMemberId =>
                navigation.setParams({ familyMemberId })
              }
            />
          </>
        )}
        <FormTextField
          control={control}
          name="reason"
          label={t('booking.optionalReason')}
          placeholder={t('booking.reasonExample')}
          hint={t('booking.reasonPrivacy')}
          maxLength={MAX_REASON_LENGTH}
          showsCounter
          multiline
        />
      </Card>
      <LeaveGuard hasChanges={formState.isDirty} saveStatus={creation.status} />
    </ScrollScreen>
  );
}
