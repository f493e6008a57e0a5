import type { Wording } from './wording';

const statuses = {
  requested: 'requested',
  confirmed: 'confirmed',
  declined: 'declined',
  cancelled: 'cancelled',
  completed: 'completed',
  no_show: 'no-show',
};

export const english: Wording = {
  deletedUser: 'Deleted user',
  codeEmail: code => ({
    subject: 'Your Molaro sign-in code',
    text: `Your code is ${code}\n\nIt works once, for ten minutes. If you did not ask for it, you can ignore this email.`,
  }),
  request: ({ patient, when }) => ({
    title: 'New request',
    body: `${patient} asks for ${when}`,
  }),
  statusForPatient: ({ dentist, when }, status) => ({
    title:
      status === 'no_show'
        ? 'Missed appointment'
        : `Appointment ${statuses[status]}`,
    body: `Appointment on ${when} with ${dentist}: ${statuses[status]}`,
  }),
  cancelledByPatient: ({ patient, when }) => ({
    title: 'Appointment cancelled',
    body: `${patient} cancelled the appointment on ${when}`,
  }),
  movedByPatient: ({ patient, when }) => ({
    title: 'Appointment moved',
    body: `${patient} took the earlier time on ${when}`,
  }),
  reminder: ({ dentist, when }) => ({
    title: 'Appointment reminder',
    body: `Reminder: appointment on ${when} with ${dentist}`,
  }),
  offer: ({ dentist, when }, until) => ({
    title: 'An earlier time is free',
    body: `${dentist} has an earlier time on ${when}. Take it in Molaro by ${until}`,
  }),
  recall: ({ dentist }) => ({
    title: 'Time for a check-up',
    body: `A check-up with ${dentist} is due. Choose a time in Molaro`,
  }),
  message: sender => ({ title: 'New message', body: `${sender} wrote to you` }),
  movedTitle: 'Appointment moved',
  movedFrom: when => `(moved from ${when})`,
  notMovedTitle: 'Appointment not moved',
  visitStands: when => `(the visit on ${when} stands)`,
  forRelative: name => `(for ${name})`,
  openTheApp: 'Open the Molaro app to see it.',
  openTheWeb: url => `See it in the Molaro app, or at ${url}`,
};
