import account from './en/account.json';
import booking from './en/booking.json';
import calendar from './en/calendar.json';
import chat from './en/chat.json';
import common from './en/common.json';
import notifications from './en/notifications.json';
import patients from './en/patients.json';
import statistics from './en/statistics.json';
import web from './en/web.json';
import shared from './en/shared.json';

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
