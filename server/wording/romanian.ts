import type { Wording } from './wording';

const statuses = {
  requested: 'solicitată',
  confirmed: 'confirmată',
  declined: 'refuzată',
  cancelled: 'anulată',
  completed: 'finalizată',
  no_show: 'neprezentare',
};

export const romanian: Wording = {
  deletedUser: 'Utilizator șters',
  codeEmail: code => ({
    subject: 'Codul tău de acces Molaro',
    text: `Codul tău este ${code}\n\nPoate fi folosit o singură dată, timp de zece minute. Dacă nu l-ai cerut tu, poți ignora acest e-mail.`,
  }),
  request: ({ patient, when }) => ({
    title: 'Cerere nouă',
    body: `${patient} cere o programare pe ${when}`,
  }),
  statusForPatient: ({ dentist, when }, status) => ({
    title:
      status === 'no_show'
        ? 'Programare ratată'
        : `Programare ${statuses[status]}`,
    body: `Programare pe ${when} cu ${dentist}: ${statuses[status]}`,
  }),
  cancelledByPatient: ({ patient, when }) => ({
    title: 'Programare anulată',
    body: `${patient} a anulat programarea de pe ${when}`,
  }),
  movedByPatient: ({ patient, when }) => ({
    title: 'Programare mutată',
    body: `${patient} a acceptat o oră mai devreme, pe ${when}`,
  }),
  reminder: ({ dentist, when }) => ({
    title: 'Nu uita de programare',
    body: `Memento: programare pe ${when} cu ${dentist}`,
  }),
  offer: ({ dentist, when }, until) => ({
    title: 'S-a eliberat o oră mai devreme',
    body: `${dentist} are un loc mai devreme, pe ${when}. Îl poți accepta în Molaro până la ${until}`,
  }),
  recall: ({ dentist }) => ({
    title: 'E timpul pentru un control',
    body: `E timpul pentru un control la ${dentist}. Alege o oră în Molaro`,
  }),
  message: sender => ({ title: 'Mesaj nou', body: `${sender} ți-a scris` }),
  movedTitle: 'Programare mutată',
  movedFrom: when => `(mutată de pe ${when})`,
  notMovedTitle: 'Programarea nu s-a mutat',
  visitStands: when => `(vizita de pe ${when} rămâne valabilă)`,
  forRelative: name => `(pentru ${name})`,
  openTheApp: 'Deschide aplicația Molaro pentru detalii.',
  openTheWeb: url => `Vezi detaliile în aplicația Molaro sau la ${url}`,
};
