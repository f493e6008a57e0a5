import { clinicDateOf, clinicTimeOf } from '@molaro/core/clinicTime';
import type { Words } from '../wording/wording';
import { wordings } from '../wording/wordings';
import type { RelatedTimes } from './facts';
import type { Log } from './logView';

/** A notice in its recipient's language. Every channel says the same. */
export function wordsOf(log: Log): Words {
  const wording = wordings[log.language];
  const { title, body } = plainWordsOf(log);
  const { previousStartAt, standingStartAt }: RelatedTimes =
    log.facts.kind === 'status' ? log.facts : {};
  const isForRelative = log.isAboutRelative && log.userId !== log.dentistId;
  return {
    title:
      (previousStartAt && wording.movedTitle) ??
      (standingStartAt && wording.notMovedTitle) ??
      title,
    body: [
      body,
      previousStartAt &&
        wording.movedFrom(dateAndTime(previousStartAt, log.timezone)),
      standingStartAt &&
        wording.visitStands(dateAndTime(standingStartAt, log.timezone)),
      isForRelative && wording.forRelative(log.patientName),
    ]
      .filter(Boolean)
      .join(' '),
  };
}

function plainWordsOf(log: Log): Words {
  const { facts, timezone } = log;
  const wording = wordings[log.language];
  const isToDentist = log.userId === log.dentistId;
  // A deleted dentist's patients still need to know which visit is meant.
  const names = {
    dentist: log.dentistName || log.clinicName,
    patient: log.patientName || wording.deletedUser,
  };

  if (facts.kind === 'message') {
    return wording.message(isToDentist ? names.patient : names.dentist);
  }
  if (facts.kind === 'recall') {
    return wording.recall(names);
  }

  const visit = { ...names, when: dateAndTime(facts.startAt, timezone) };
  if (facts.kind === 'offer') {
    return wording.offer(visit, clinicTimeOf(facts.expiresAt, timezone));
  }
  if (facts.kind !== 'status') {
    return wording[facts.kind](visit);
  }
  if (!isToDentist) {
    return wording.statusForPatient(visit, facts.status);
  }
  return facts.status === 'cancelled'
    ? wording.cancelledByPatient(visit)
    : wording.movedByPatient(visit);
}

function dateAndTime(instant: string, timezone: string): string {
  const date = clinicDateOf(instant, timezone).split('-').reverse().join('.');
  return `${date} ${clinicTimeOf(instant, timezone)}`;
}
