/** The web client's addresses, below its base. */
export const paths = {
  signIn: '/sign-in',
  setup: '/setup',
  patientAccount: '/account',
  privacy: '/privacy',
  calendar: '/calendar',
  appointment: (id: string) => `/calendar?appointment=${id}`,
  newAppointmentFor: (patientId: string) => `/calendar?newFor=${patientId}`,
  messages: '/messages',
  conversation: (id: string) => `/messages/${id}`,
  conversationWith: (accountId: string) => `/messages?with=${accountId}`,
  patients: '/patients',
  patient: (id: string) => `/patients/${id}`,
  statistics: '/statistics',
  notifications: '/notifications',
  settings: '/settings',
  settingsSection: (section: string) => `/settings/${section}`,
};
