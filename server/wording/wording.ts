import type { AppointmentStatus } from '@molaro/core/vocabulary';

export interface Words {
  title: string;
  /** Also the text of the SMS. */
  body: string;
}

interface Names {
  dentist: string;
  patient: string;
}

interface Visit extends Names {
  /** `DD.MM.YYYY HH:mm` at the clinic. */
  when: string;
}

/** All that the server says to people, in one language. */
export interface Wording {
  deletedUser: string;
  codeEmail(code: string): { subject: string; text: string };
  request(visit: Visit): Words;
  statusForPatient(visit: Visit, status: AppointmentStatus): Words;
  cancelledByPatient(visit: Visit): Words;
  movedByPatient(visit: Visit): Words;
  reminder(visit: Visit): Words;
  offer(visit: Visit, until: string): Words;
  recall(names: Names): Words;
  message(sender: string): Words;
  movedTitle: string;
  movedFrom(when: string): string;
  notMovedTitle: string;
  visitStands(when: string): string;
  forRelative(name: string): string;
  openTheApp: string;
  openTheWeb(url: string): string;
}
