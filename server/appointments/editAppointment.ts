import {
  visitLengthProblem,
  type Appointment,
  type AppointmentEditBody,
} from '@molaro/core/api/appointments';
import {
  objectionToReschedule,
  objectionToStatus,
} from '@molaro/core/appointmentRules';
import { intervalOf } from '@molaro/core/intervals';
import { addMilliseconds } from '@molaro/core/time';
import type { Role } from '@molaro/core/vocabulary';
import { partyColumn, type Party } from '../accounts/caller';
import { refuseOverlap } from '../calendar/busyTimes';
import { lockCalendar, type LockedCalendar } from '../calendar/lockCalendar';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { waitingUpdate } from '../offers/waiting';
import { loadRecord } from '../patients/records';
import {
  badField,
  notFound,
  Refusal,
  refuseFieldIf,
  refuseIf,
} from '../Refusal';
import { applyEdit } from './applyEdit';
import { loadAppointment } from './appointmentView';
import type { AppointmentUpdate } from './writeAppointment';

type Saved = Row<'appointments'>;

/** An edit that changes nothing succeeds and tells nobody, so repeating one is safe. */
export function editAppointment(
  context: Context,
  editor: Party,
  id: string,
  edit: AppointmentEditBody,
): Promise<Appointment> {
  return makeChange(context, async change => {
    const own = change.database
      .selectFrom('appointments')
      .where('id', '=', id)
      .where(partyColumn(editor), '=', editor.id);
    const calendar = await lockCalendar(
      change,
      own.select('dentistId').$asScalar(),
    );
    const saved = await own.selectAll().executeTakeFirstOrThrow(notFound);

    refuseOtherRolesFields(edit, editor.role);
    refuseStrayReason(edit);
    const isRepeat = changesNothing(saved, edit);
    if (!isRepeat && (edit.version ?? saved.version) !== saved.version) {
      throw new Refusal('stale_version');
    }
    if (edit.status) {
      refuseIf(objectionToStatus(saved, edit.status, editor.role, change.now));
    }

    if (!isRepeat) {
      const update = {
        ...statusUpdate(saved, edit, editor.role),
        ...(await timeUpdate(calendar, saved, edit)),
        ...waitingUpdate(calendar, saved, edit.wantsEarlier),
        dentistNote: edit.dentistNote,
      };
      await applyEdit(calendar, saved, update, editor.role);
    }
    return loadAppointment(change, editor, id);
  });
}

function refuseOtherRolesFields(edit: AppointmentEditBody, role: Role): void {
  const otherRolesFields =
    role === 'patient'
      ? [edit.startAt, edit.endAt, edit.dentistNote]
      : [edit.wantsEarlier];
  if (otherRolesFields.some(value => value !== undefined)) {
    throw new Refusal('wrong_role');
  }
}

/** A reason goes only with a cancellation or a decline. */
function refuseStrayReason(edit: AppointmentEditBody): void {
  if (
    edit.cancelReason &&
    edit.status !== 'cancelled' &&
    edit.status !== 'declined'
  ) {
    throw badField('status', edit.status ? 'invalid' : 'required');
  }
}

function changesNothing(saved: Saved, edit: AppointmentEditBody): boolean {
  const keeps = <Value>(wanted: Value | undefined, current: Value) =>
    wanted === undefined || wanted === current;
  return (
    keeps(edit.status, saved.status) &&
    keeps(edit.dentistNote, saved.dentistNote) &&
    keeps(edit.wantsEarlier, saved.wantsEarlierSince !== null) &&
    !newTimeOf(saved, edit)
  );
}

function statusUpdate(
  saved: Saved,
  { status, cancelReason }: AppointmentEditBody,
  role: Role,
): AppointmentUpdate {
  if (!status || status === saved.status) {
    return {};
  }
  return {
    status,
    cancelReason,
    cancelledBy: status === 'cancelled' ? role : null,
  };
}

async function timeUpdate(
  calendar: LockedCalendar,
  saved: Saved,
  edit: AppointmentEditBody,
): Promise<AppointmentUpdate> {
  const time = newTimeOf(saved, edit);
  if (!time) {
    return {};
  }
  refuseFieldIf('endAt', visitLengthProblem(time));
  refuseIf(
    objectionToReschedule(
      { ...saved, status: edit.status ?? saved.status },
      time.startAt,
      calendar.now,
    ),
  );
  if (
    (await loadRecord(calendar.database, saved.dentistId, saved.recordId))
      .deleted
  ) {
    throw new Refusal('account_deleted');
  }
  await refuseOverlap(calendar, intervalOf(time), saved.id);
  return time;
}

function newTimeOf(saved: Saved, edit: AppointmentEditBody) {
  const before = intervalOf(saved);
  const startAt = new Date(edit.startAt ?? before.start);
  const endAt = edit.endAt
    ? new Date(edit.endAt)
    : addMilliseconds(startAt, before.end - before.start);
  const isSame =
    startAt.getTime() === before.start && endAt.getTime() === before.end;
  return isSame ? undefined : { startAt, endAt };
}
