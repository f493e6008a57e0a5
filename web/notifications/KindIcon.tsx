import type { NotificationKind } from '@molaro/core/api/notifications';
import { CalendarDays, Inbox, MessageCircle } from 'lucide-react';

interface Props {
  kind: NotificationKind;
  size: number;
}

/** Besides requests and messages, a dentist hears only of changes to the calendar. */
export function KindIcon({ kind, size }: Props) {
  switch (kind) {
    case 'request':
      return <Inbox size={size} />;
    case 'message':
      return <MessageCircle size={size} />;
    default:
      return <CalendarDays size={size} />;
  }
}
