// A route's `lazy` calls one of these when its address is first opened.

export const shell = async () => ({
  Component: (await import('../shell/Shell')).Shell,
});
export const signIn = async () => ({
  Component: (await import('../account/SignInPage')).SignInPage,
});
export const setup = async () => ({
  Component: (await import('../account/SetupPage')).SetupPage,
});
export const patientAccount = async () => ({
  Component: (await import('../account/PatientAccountPage')).PatientAccountPage,
});
export const privacy = async () => ({
  Component: (await import('../account/PrivacyPage')).PrivacyPage,
});
export const calendar = async () => ({
  Component: (await import('../calendar/CalendarPage')).CalendarPage,
});
export const messages = async () => ({
  Component: (await import('../chat/MessagesPage')).MessagesPage,
});
export const patients = async () => ({
  Component: (await import('../patients/PatientsPage')).PatientsPage,
});
export const patient = async () => ({
  Component: (await import('../patients/PatientPage')).PatientPage,
});
export const statistics = async () => ({
  Component: (await import('../statistics/StatisticsPage')).StatisticsPage,
});
export const notifications = async () => ({
  Component: (await import('../notifications/NotificationsPage'))
    .NotificationsPage,
});
export const settings = async () => ({
  Component: (await import('../settings/SettingsPage')).SettingsPage,
});

/** What every page but sign-in needs, and would make that first page heavy. */
export async function innerParts() {
  await Promise.all([
    import('../styles/innerPages.css'),
    import('../shell/Toasts'),
    // Signing out works offline, when its destination could not be downloaded.
    signIn(),
  ]);
  return {};
}
