import account from './ro/account.json';
import booking from './ro/booking.json';
import calendar from './ro/calendar.json';
import chat from './ro/chat.json';
import common from './ro/common.json';
import notifications from './ro/notifications.json';
import patients from './ro/patients.json';
import statistics from './ro/statistics.json';
import web from './ro/web.json';
import shared from './ro/shared.json';

export default {
  ...shared,
  account,
  booking,
  calendar,
  chat,
  common,
  notifications,
  patients,
  statistics,
  web,
};
