import { lazy } from 'react';

// Loaded as they render, after the guard has let the user in, so a visitor downloads no calendar.

export const Shell = lazy(async () => ({
  default: (await import('../shell/Shell')).Shell,
}));
export const SignInPage = lazy(async () => ({
  default: (await import('../account/SignInPage')).SignInPage,
}));
export const SetupPage = lazy(async () => ({
  default: (await import('../account/SetupPage')).SetupPage,
}));
export const PatientAccountPage = lazy(async () => ({
  default: (await import('../account/PatientAccountPage')).PatientAccountPage,
}));
export const PrivacyPage = lazy(async () => ({
  default: (await import('../account/PrivacyPage')).PrivacyPage,
}));
export const CalendarPage = lazy(async () => ({
  default: (await import('../calendar/CalendarPage')).CalendarPage,
}));
export const MessagesPage = lazy(async () => ({
  default: (await import('../chat/MessagesPage')).MessagesPage,
}));
export const PatientsPage = lazy(async () => ({
  default: (await import('../patients/PatientsPage')).PatientsPage,
}));
export const PatientPage = lazy(async () => ({
  default: (await import('../patients/PatientPage')).PatientPage,
}));
export const StatisticsPage = lazy(async () => ({
  default: (await import('../statistics/StatisticsPage')).StatisticsPage,
}));
export const NotificationsPage = lazy(async () => ({
  default: (await import('../notifications/NotificationsPage'))
    .NotificationsPage,
}));
export const SettingsPage = lazy(async () => ({
  default: (await import('../settings/SettingsPage')).SettingsPage,
}));
