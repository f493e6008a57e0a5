import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Who a visit is for and what it is, carried from screen to screen while a patient books. */
export interface BookingChoices {
  dentistId: string;
  visitTypeId?: string;
  familyMemberId?: string;
  /** The appointment that the patient asks to move. */
  replaces?: { id: string; startAt: string; endAt: string };
}

/** Visitors get these tabs too, with an invitation to sign in where one is needed. */
export type PatientTabRoutes = {
  Search: undefined;
  Appointments: { view: 'upcoming' | 'history' } | undefined;
  Messages: undefined;
  Settings: undefined;
};

export type DentistTabRoutes = {
  Calendar: TimeDraft | undefined;
  Requests: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  SignIn: { isNewAccount?: boolean; next?: PatientDestination } | undefined;
  CodeEntry: { email: string };
  RoleChoice: undefined;
  PatientSetup: undefined;
  DentistSetup: undefined;

  PatientTabs: NavigatorScreenParams<PatientTabRoutes> | undefined;
  DentistDetail: { dentistId: string; distanceKm?: number };
  ChooseTime: BookingChoices & { date?: string };
  RequestForm: BookingChoices & { startAt: string };
  PatientAppointment: { appointmentId: string };

  DentistTabs: NavigatorScreenParams<DentistTabRoutes> | undefined;
  DentistAppointment: { appointmentId: string };
  NewAppointment: TimeDraft;
  Reschedule: { appointmentId: string };
  BlockTime: TimeDraft;

  Chat: { conversationId: string };
  /** Finds or starts the conversation with that user, and shows it as Chat does. */
  OpenChat: { counterpartId: string };
  Notifications: undefined;

  EditProfile: undefined;
  ClinicAddress: undefined;
  WorkingHours: undefined;
  VisitTypes: undefined;
  PracticeOptions: undefined;
  Family: undefined;
  Password: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

/** What a visitor can choose, but not open before signing in. */
export type PatientDestination =
  | { name: 'RequestForm'; params: RootRoutes['RequestForm'] }
  | { name: 'OpenChat'; params: RootRoutes['OpenChat'] };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
