import { useSchedule } from '@molaro/client/calendar/useSchedule';
import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import { clinicDateOf } from '@molaro/core/clinicTime';
import type { Timed } from '@molaro/core/intervals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../common/Page';
import { AppointmentDialog } from './AppointmentDialog';
import { BlockDialog } from './BlockDialog';
import { CalendarCard } from './CalendarCard';
import { CalendarHeader } from './CalendarHeader';
import classes from './CalendarPage.module.css';
import { Inbox } from './Inbox';
import { NewAppointmentDialog } from './NewAppointmentDialog';
import { NewAppointmentForPatient } from './NewAppointmentForPatient';
import { useCalendarAddress } from './useCalendarAddress';

interface OpenForm {
  kind: 'appointment' | 'block';
  draft: TimeDraft;
}

export function CalendarPage() {
  const { t } = useTranslation();
  const { timezone } = useSchedule();
  const address = useCalendarAddress();
  const [form, setForm] = useState<OpenForm | null>(null);
  const thisDay = { date: address.date };

  function closeForm() {
    setForm(null);
    address.change({ newFor: null }, { replace: true });
  }

  function showSaved({ startAt }: Timed) {
    const date = clinicDateOf(startAt, timezone);
    const isInView = address.days.from <= date && date <= address.days.to;
    setForm(null);
    address.change(
      { newFor: null, ...(!isInView && { date }) },
      { replace: true },
    );
  }

  return (
    <Page title={t('common.calendar')}>
      <div className={classes.header}>
        <CalendarHeader
          address={address}
          onBlock={() => setForm({ kind: 'block', draft: thisDay })}
          onBook={() => setForm({ kind: 'appointment', draft: thisDay })}
        />
      </div>
      <div className={classes.columns}>
        <CalendarCard
          address={address}
          onEmptyTime={draft => setForm({ kind: 'appointment', draft })}
        />
        <Inbox
          onOpen={({ id, startAt }) =>
            address.change({
              appointment: id,
              date: clinicDateOf(startAt, timezone),
            })
          }
        />
      </div>

      {address.appointmentId && (
        <AppointmentDialog
          key={address.appointmentId}
          id={address.appointmentId}
          address={address}
          onMoved={showSaved}
        />
      )}
      {address.newForPatientId && (
        <NewAppointmentForPatient
          patientId={address.newForPatientId}
          draft={thisDay}
          onBooked={showSaved}
          onClose={closeForm}
        />
      )}
      {form?.kind === 'appointment' && (
        <NewAppointmentDialog
          draft={form.draft}
          onBooked={showSaved}
          onBlockInstead={() => setForm({ ...form, kind: 'block' })}
          onClose={closeForm}
        />
      )}
      {form?.kind === 'block' && (
        <BlockDialog
          draft={form.draft}
          isCovered={address.appointmentId !== undefined}
          onOpenAppointment={id =>
            address.change({ ...thisDay, appointment: id })
          }
          onBlocked={showSaved}
          onClose={closeForm}
        />
      )}
    </Page>
  );
}
