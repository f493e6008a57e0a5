import type { Http } from '../connection/http';
import { accountCalls } from './account';
import { appointmentCalls } from './appointments';
import { calendarCalls } from './calendar';
import { chatCalls } from './chat';
import { dentistCalls } from './dentists';
import { familyCalls } from './family';
import { notificationCalls } from './notifications';
import { offerCalls } from './offers';
import { patientCalls } from './patients';
import { statisticsCalls } from './statistics';
import { visitTypeCalls } from './visitTypes';

export function createApi(http: Http) {
  return {
    checkHealth: () => http.get<unknown>('/health'),
    account: accountCalls(http),
    appointments: appointmentCalls(http),
    calendar: calendarCalls(http),
    chat: chatCalls(http),
    dentists: dentistCalls(http),
    family: familyCalls(http),
    notifications: notificationCalls(http),
    offers: offerCalls(http),
    patients: patientCalls(http),
    statistics: statisticsCalls(http),
    visitTypes: visitTypeCalls(http),
  };
}
