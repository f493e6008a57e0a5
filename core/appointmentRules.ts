import type { ErrorCode } from './errors';
import { intervalOf, type Interval, type Timed } from './intervals';
import { DAY, HOUR, millisecondsOf, type Instant } from './time';
import type { AppointmentStatus, Role } from './vocabulary';

// The server enforces these rules, and both clients ask them which buttons to show.

const PATIENT_NOTICE = 2 * HOUR;
export const AUTO_COMPLETE_AFTER = DAY;
const BACKDATING_LIMIT = DAY;

interface AppointmentState extends Timed {
  status: AppointmentStatus;
}

/** Why something may not be done, or undefined when it may. */
type Objection = ErrorCode | undefined;

type Timing = (visit: Interval, now: number) => Objection;

const anyTime: Timing = () => undefined;
const beforeStart: Timing = (visit, now) =>
  now < visit.start ? undefined : 'already_started';
const afterEnd: Timing = (visit, now) =>
  now >= visit.end ? undefined : 'not_ended';
const withNotice: Timing = (visit, now) =>
  isTooLateToWithdraw(visit.start, now) ? 'too_late_for_patient' : undefined;

interface Transition {
  by: Role;
  from: AppointmentStatus;
  to: AppointmentStatus;
  timing: Timing;
}

const transitions: Transition[] = [
  { by: 'dentist', from: 'requested', to: 'confirmed', timing: beforeStart },
  { by: 'dentist', from: 'requested', to: 'declined', timing: anyTime },
  { by: 'dentist', from: 'requested', to: 'cancelled', timing: beforeStart },
  { by: 'dentist', from: 'confirmed', to: 'cancelled', timing: beforeStart },
  { by: 'dentist', from: 'confirmed', to: 'completed', timing: afterEnd },
  { by: 'dentist', from: 'confirmed', to: 'no_show', timing: afterEnd },
  { by: 'patient', from: 'requested', to: 'cancelled', timing: withNotice },
  { by: 'patient', from: 'confirmed', to: 'cancelled', timing: withNotice },
];

export function isTooLateToWithdraw(startAt: Instant, now: Instant): boolean {
  return millisecondsOf(startAt) - millisecondsOf(now) < PATIENT_NOTICE;
}

/** Repeating a change that the role may make raises no objection, so that a retry is safe. */
export function objectionToStatus(
  appointment: AppointmentState,
  to: AppointmentStatus,
  by: Role,
  now: Date,
): Objection {
  if (to === 'requested') {
    return appointment.status === to ? undefined : 'wrong_status';
  }
  const candidates = transitions.filter(
    transition => transition.by === by && transition.to === to,
  );
  if (candidates.length === 0) {
    return 'wrong_role';
  }
  if (appointment.status === to) {
    return undefined;
  }
  const transition = candidates.find(({ from }) => from === appointment.status);
  return transition
    ? transition.timing(intervalOf(appointment), now.getTime())
    : 'wrong_status';
}

/** A dentist may record a walk-in afterwards, but not rewrite older days. */
export function objectionToDentistStart(
  startAt: Instant,
  now: Date,
): Objection {
  return millisecondsOf(startAt) < now.getTime() - BACKDATING_LIMIT
    ? 'too_far_back'
    : undefined;
}

/** The dentist changes the time, and the status stays. */
export function objectionToReschedule(
  appointment: AppointmentState,
  newStartAt: Instant,
  now: Date,
): Objection {
  if (!canReschedule(appointment, now)) {
    return 'wrong_status';
  }
  if (
    appointment.status === 'requested' &&
    millisecondsOf(newStartAt) <= now.getTime()
  ) {
    return 'time_passed';
  }
  return objectionToDentistStart(newStartAt, now);
}

/** The patient asks for another time, or to be offered an earlier one. */
export function objectionToPatientMove(
  appointment: AppointmentState,
  now: Date,
): Objection {
  return appointment.status === 'confirmed'
    ? withNotice(intervalOf(appointment), now.getTime())
    : 'wrong_status';
}

export function allowedActions(
  appointment: AppointmentState,
  role: Role,
  now: Date,
) {
  const canBecome = (status: AppointmentStatus) =>
    appointment.status !== status &&
    !objectionToStatus(appointment, status, role, now);
  return {
    accept: canBecome('confirmed'),
    decline: canBecome('declined'),
    cancel: canBecome('cancelled'),
    complete: canBecome('completed'),
    markNoShow: canBecome('no_show'),
    reschedule: role === 'dentist' && canReschedule(appointment, now),
    askToMove: role === 'patient' && !objectionToPatientMove(appointment, now),
  };
}

function canReschedule(
  { status, startAt }: AppointmentState,
  now: Date,
): boolean {
  return (
    status === 'confirmed' ||
    (status === 'requested' && millisecondsOf(startAt) > now.getTime())
  );
}
