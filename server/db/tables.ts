import type { DeviceBody } from '@molaro/core/api/accounts';
import type { NotificationKind } from '@molaro/core/api/notifications';
import type { PatientKind } from '@molaro/core/api/patients';
import type { Interval } from '@molaro/core/intervals';
import type {
  AppointmentStatus,
  Language,
  Role,
} from '@molaro/core/vocabulary';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { Facts } from '../notifications/facts';

// The tables of migrations/, in camelCase.

interface Users {
  id: Generated<string>;
  email: string | null;
  passwordHash: string | null;
  role: Role | null;
  fullName: Generated<string>;
  phone: string | null;
  birthYear: number | null;
  language: Language;
  pushEnabled: Generated<boolean>;
  recallEnabled: Generated<boolean>;
  createdAt: Date;
  suspendedAt: Date | null;
  deletedAt: Date | null;
}

interface Sessions {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  method: 'code' | 'password';
  createdAt: Date;
  expiresAt: Date;
}

interface DeviceTokens extends DeviceBody {
  id: Generated<string>;
  userId: string;
  sessionId: string;
  updatedAt: Date;
}

interface SignInAttempts {
  id: Generated<string>;
  emailHash: string;
  createdAt: Date;
}

interface SignInCodes extends SignInAttempts {
  codeHash: string;
  language: Language;
  triesLeft: number;
}

interface FamilyMembers {
  id: Generated<string>;
  accountId: string;
  fullName: string;
  birthYear: number | null;
}

interface DentistProfiles {
  userId: string;
  displayName: string;
  clinicName: string;
  address: string;
  placeId: string;
  lat: number;
  lon: number;
  timezone: string;
  slotMinutes: number;
  searchText: string;
  sortName: string;
  offersEarlierTimes: Generated<boolean>;
  recallMonths: number | null;
  listed: Generated<boolean>;
}

interface OwnedByDentist {
  id: Generated<string>;
  dentistId: string;
}

interface CalendarEntry extends OwnedByDentist {
  startAt: Date;
  endAt: Date;
}

interface PatientRecords extends OwnedByDentist {
  kind: PatientKind;
  accountId: string | null;
  fullName: string;
  foldedName: string;
  phone: string | null;
  birthYear: number | null;
  bookedBy: string | null;
  deleted: Generated<boolean>;
  visitCount: Generated<number>;
  noShowCount: Generated<number>;
  lastVisitAt: Date | null;
  recalled: Generated<boolean>;
}

interface Appointments extends CalendarEntry {
  recordId: string;
  patientId: string | null;
  status: AppointmentStatus;
  reason: string | null;
  dentistNote: string | null;
  cancelledBy: Role | null;
  cancelReason: string | null;
  visitType: { id: string; name: string; price: number | null } | null;
  replacesId: string | null;
  replacedById: string | null;
  wantsEarlierSince: Date | null;
  scheduledAt: Date | null;
  reminderSentAt: Date | null;
  idempotencyKey: string | null;
  version: Generated<number>;
  createdAt: Date;
  updatedAt: Date;
}

interface Offers extends CalendarEntry {
  patientId: string | null;
  appointmentId: string;
  expiresAt: Date;
  status: Generated<'open' | 'accepted' | 'declined' | 'lapsed' | 'withdrawn'>;
}

interface Conversations extends OwnedByDentist {
  patientId: string;
  startedBy: Role;
  lastSequence: Generated<number>;
  lastMessageAt: Date;
  unreadDentist: Generated<number>;
  unreadPatient: Generated<number>;
  blockedByDentist: Generated<boolean>;
  blockedByPatient: Generated<boolean>;
}

interface Messages {
  conversationId: string;
  sequence: number;
  senderId: string;
  id: string;
  body: string;
  sentAt: Date;
  readAt: Date | null;
}

interface NotificationLogs extends OwnedByDentist {
  sequence: Generated<string>;
  userId: string | null;
  channel: 'inapp' | 'push' | 'sms' | 'email';
  kind: NotificationKind;
  status: 'queued' | 'sent' | 'failed';
  recordId: string;
  appointmentId: string | null;
  conversationId: string | null;
  facts: Facts;
  entryId: string | null;
  deviceTokenId: string | null;
  phone: string | null;
  attempts: Generated<number>;
  failure: 'undelivered' | 'overtaken' | 'capped' | 'no_recipient' | null;
  read: Generated<boolean>;
  createdAt: Date;
}

export interface Tables {
  users: Users;
  sessions: Sessions;
  deviceTokens: DeviceTokens;
  signInCodes: SignInCodes;
  passwordAttempts: SignInAttempts;
  familyMembers: FamilyMembers;
  dentistProfiles: DentistProfiles;
  workingHours: OwnedByDentist & {
    weekday: number;
    start: string;
    end: string;
  };
  visitTypes: OwnedByDentist & {
    name: string;
    minutes: number;
    price: number | null;
  };
  patientRecords: PatientRecords;
  appointments: Appointments;
  blocks: CalendarEntry & { note: string | null };
  openings: OwnedByDentist & {
    intervals: JSONColumnType<Interval[]>;
    passedIds: string[];
  };
  offers: Offers;
  busyTimes: CalendarEntry & { heldUntil: Date | null };
  conversations: Conversations;
  messages: Messages;
  notificationLogs: NotificationLogs;
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
