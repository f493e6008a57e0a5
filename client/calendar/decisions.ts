import {
  appointmentEditBody,
  type Appointment,
} from '@molaro/core/api/appointments';
import { allowedActions } from '@molaro/core/appointmentRules';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from '../formResolver';
import { useAppointment, useEditAppointment } from '../queries/appointments';
import { useCalendarWords } from './useCalendarWords';

/** A status that a dentist can give. */
type Decision = Exclude<AppointmentStatus, 'requested'>;

/** A decision that can't be undone, and so waits for confirmation. */
export interface FinalDecision {
  appointment: Appointment;
  status: Exclude<Decision, 'confirmed'>;
}

export type Decisions = ReturnType<typeof useDecisions>;

const ANSWERS = [
  { action: 'decline', status: 'declined', isMain: false },
  { action: 'accept', status: 'confirmed', isMain: true },
  { action: 'markNoShow', status: 'no_show', isMain: false },
  { action: 'complete', status: 'completed', isMain: true },
] as const;

/** The answers that a request or an ended visit waits for. */
export function answersTo(appointment: Appointment, now: Date) {
  const allowed = allowedActions(appointment, 'dentist', now);
  return ANSWERS.filter(({ action }) => allowed[action]);
}

/** Belongs above a list of cards, since a card leaves its list as soon as it is decided. */
export function useDecisions(onAccepted: (message: string) => void) {
  const { t } = useTranslation();
  const accept = useEditAppointment();
  const [unconfirmed, setUnconfirmed] = useState<FinalDecision | null>(null);

  function decide(appointment: Appointment, status: Decision) {
    if (status === 'confirmed') {
      const { id, version } = appointment;
      accept.mutate(
        { id, version, status },
        { onSuccess: () => onAccepted(t('calendar.decisions.confirmed.done')) },
      );
    } else {
      accept.reset();
      setUnconfirmed({ appointment, status });
    }
  }

  return {
    decide,
    acceptingId: accept.isPending ? accept.variables.id : undefined,
    acceptError: accept.error,
    unconfirmed,
    dismiss: () => setUnconfirmed(null),
  };
}

const reasonSchema = appointmentEditBody.pick({ cancelReason: true });

export function useDecisionForm(
  decision: FinalDecision,
  onDone: (message: string) => void,
) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const { status } = decision;
  const appointment =
    useAppointment(decision.appointment.id).data ?? decision.appointment;
  const save = useEditAppointment();
  const form = useForm({ resolver: formResolver(reasonSchema) });

  const submit = form.handleSubmit(({ cancelReason }) =>
    save.mutate(
      {
        id: appointment.id,
        version: appointment.version,
        status,
        cancelReason,
      },
      { onSuccess: () => onDone(t(`calendar.decisions.${status}.done`)) },
    ),
  );

  const callsOff = status === 'declined' || status === 'cancelled';
  return {
    form,
    submit,
    save,
    callsOff,
    question: {
      message: words.visit(appointment),
      title: t(`calendar.decisions.${status}.title`),
      confirmLabel: t(`calendar.decisions.${status}.confirm`),
    },
    reasonLabel: callsOff
      ? t(`calendar.decisions.${status}.reason`)
      : undefined,
  };
}
