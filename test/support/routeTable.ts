import { span } from './visits';

// What a visitor, a strange patient, a strange dentist, the patient and the dentist get.
const anyone = ['ok', 'ok', 'ok', 'ok', 'ok'];
const signedIn = [401, 'ok', 'ok', 'ok', 'ok'];
const anyPatient = [401, 'ok', 403, 'ok', 403];
const anyDentist = [401, 403, 'ok', 403, 'ok'];
const thePatient = [401, 404, 403, 'ok', 403];
const theDentist = [401, 403, 404, 403, 'ok'];
const bothParties = [401, 404, 404, 'ok', 'ok'];

const page = { limit: 10, cursor: '' };
const week = { from: '2027-02-15', to: '2027-02-21' };
const position = { lat: 46.77, lon: 23.6 };
const slotQuery = ({ records }) => ({
  from: week.from,
  minutes: 30,
  visitTypeId: records['visit-types'].id,
});
const visitType = { name: 'Filling', minutes: 45, price: 200 };
const relative = { fullName: 'Vasile Toma', birthYear: 1954 };

const newAppointment = ({ records }, caller) =>
  caller.user?.role === 'dentist'
    ? {
        patientId: records.patients.id,
        visitTypeId: null,
        walkInName: null,
        walkInPhone: null,
        dentistNote: '',
        ...span('2027-02-16 10:00'),
      }
    : {
        dentistId: records.dentists.id,
        familyMemberId: records['family-members'].id,
        replacesId: null,
        reason: '',
        ...span('2027-02-17 10:00'),
      };

/** Every route: who may call it, and a valid `query` or `body`, or a function of the scene and the caller that makes one. */
export const routeTable = {
  'GET /health': { access: anyone },
  'GET /openapi.json': { access: anyone },
  'GET /support': { access: anyone },

  'POST /auth/code/request': {
    access: anyone,
    body: { email: 'a@example.com', language: 'en' },
  },
  // A code works once, for whoever has it.
  'POST /auth/code/verify': {
    access: ['ok', 401, 401, 401, 401],
    body: ({ code }) => ({ email: 'new@example.com', code }),
  },
  'POST /auth/login': {
    access: [401, 401, 401, 401, 401],
    body: { email: 'a@example.com', password: 'a guess' },
  },
  'POST /auth/logout': { access: signedIn },

  'GET /me': { access: signedIn },
  'PUT /me': { access: signedIn, body: (_, caller) => caller.user },
  'DELETE /me': { access: signedIn },
  'PATCH /me/preferences': {
    access: signedIn,
    body: { language: 'ro', pushEnabled: true, recallEnabled: true },
  },
  'PUT /me/password': {
    access: signedIn,
    body: { password: 'correct horse', currentPassword: '' },
  },
  'PUT /me/device': {
    access: signedIn,
    body: { token: 'device', platform: 'ios' },
  },
  'GET /me/export': { access: signedIn },
  'GET /places': { access: signedIn, query: { address: 'Sibiu' } },

  'GET /dentists': { access: anyone, query: { q: 'zambet', ...page } },
  'GET /dentists/{id}': { access: anyone, query: position },
  'GET /dentists/{id}/slots': { access: anyone, query: slotQuery },
  'GET /dentists/{id}/next-free-day': { access: anyone, query: slotQuery },

  'POST /appointments': { access: bothParties, body: newAppointment },
  'GET /appointments': {
    access: signedIn,
    query: ({ records }) => ({
      ...week,
      ...page,
      status: 'confirmed',
      view: 'upcoming',
      order: 'oldest',
      patientId: records.patients.id,
    }),
  },
  'GET /appointments/{id}': { access: bothParties },
  'PATCH /appointments/{id}': {
    access: bothParties,
    body: { status: 'cancelled', cancelReason: '', version: 3 },
    otherFields: ['startAt', 'endAt', 'dentistNote', 'wantsEarlier'],
  },

  'GET /calendar': { access: anyDentist, query: week },
  'POST /blocks': {
    access: anyDentist,
    body: { ...span('2027-03-02 10:00'), note: '' },
  },
  'DELETE /blocks/{id}': { access: theDentist },
  'GET /patients': {
    access: anyDentist,
    query: { q: 'toma', due: false, ...page },
  },
  'GET /patients/{id}': { access: theDentist },
  'GET /statistics': { access: anyDentist, query: week },

  'POST /conversations': {
    access: [401, 'ok', 404, 'ok', 'ok'],
    body: ({ records }) => ({
      dentistId: records.dentists.id,
      patientId: records.patients.id,
    }),
  },
  'GET /conversations': { access: signedIn, query: page },
  'GET /conversations/{id}': { access: bothParties },
  'GET /conversations/{id}/messages': { access: bothParties, query: page },
  'PUT /conversations/{id}/block': { access: bothParties },
  'DELETE /conversations/{id}/block': { access: bothParties },
  'POST /conversations/{id}/report': {
    access: bothParties,
    body: { reason: 'spam' },
  },

  'GET /notifications': { access: signedIn, query: page },
  'POST /notifications/read': { access: signedIn },
  'POST /notifications/{id}/read': { access: [401, 404, 404, 'ok', 404] },
  'GET /counters': { access: signedIn },

  'GET /visit-types': { access: anyDentist },
  'POST /visit-types': { access: anyDentist, body: visitType },
  'PUT /visit-types/{id}': { access: theDentist, body: visitType },
  'DELETE /visit-types/{id}': { access: theDentist },

  'GET /family-members': { access: anyPatient },
  'POST /family-members': { access: anyPatient, body: relative },
  'PUT /family-members/{id}': { access: thePatient, body: relative },
  'DELETE /family-members/{id}': { access: thePatient },

  'GET /offers': { access: anyPatient },
  'POST /offers/{id}/accept': { access: thePatient },
  'POST /offers/{id}/decline': { access: thePatient },
};

/** Every socket event, with a valid payload. Only the two parties may send it. */
export const eventTable = {
  'message:send': ({ records }) => ({
    id: '1',
    conversationId: records.conversations.id,
    body: 'Hello',
  }),
  'conversation:read': ({ records }) => ({
    conversationId: records.conversations.id,
    sequence: 1,
  }),
};

export function validInput(route, scene, caller) {
  const resolve = part =>
    typeof part === 'function' ? part(scene, caller) : part;
  return {
    path: route.includes('{id}')
      ? { id: scene.records[route.split('/')[1]].id }
      : undefined,
    query: resolve(routeTable[route].query),
    body: resolve(routeTable[route].body),
  };
}

export function callRoute(route, caller, { path, query, body }) {
  const [method, pattern] = route.split(' ');
  const id = encodeURIComponent(String(path?.id).toWellFormed());
  return caller[method.toLowerCase()](
    `${pattern.replace('{id}', id)}?${new URLSearchParams(query)}`,
    body,
  );
}

/** What each person of the scene gets for a valid call, in the form of a row's `access`. */
export async function outcomesOf(route, scene) {
  const outcomes = [];
  for (const caller of Object.values(scene.people)) {
    const { status } = await callRoute(
      route,
      caller,
      validInput(route, scene, caller),
    );
    outcomes.push(status < 300 ? 'ok' : status);
  }
  return outcomes;
}
